"""Random writes, deletes, restores and imports, interleaved with paged syncs."""

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from apps.records.revisions import measure_text_bytes
from apps.sync.record_types import RECORD_MODELS
from tests.client import ProfileClient, build_path
from tests.sample_records import ENTITY_TYPES, REFERENCES, UUID_PATTERN, create_sample_records
from tests.sync.device import Device, export_records_by_id

entity_types = st.sampled_from(ENTITY_TYPES)
randoms = st.randoms(use_true_random=True)


class SyncMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.client = ProfileClient()
        self.device = Device(self.client)
        self.templates = create_sample_records(self.client)
        self.live_records = self.backup = self.client.export_records()

    @rule(entity_type=entity_types, random=randoms)
    def create_record(self, entity_type, random):
        values = self.templates[entity_type] | self.choose_references(entity_type, random)
        del values["id"]
        assert self.client.post(build_path(entity_type), values).status_code in (201, 400)

    @rule(entity_type=entity_types, random=randoms)
    def update_record(self, entity_type, random):
        for record in self.choose_records(entity_type, random):
            values = record | self.choose_references(entity_type, random)
            assert self.client.put(build_path(entity_type, record), values).status_code in (
                200,
                400,
            )

    @rule(entity_type=entity_types, random=randoms, delete_adventures=st.booleans())
    def delete_record(self, entity_type, random, delete_adventures):
        for record in self.choose_records(entity_type, random):
            self.client.delete_record(entity_type, record, deleteAdventures=delete_adventures)

    @rule(random=randoms)
    def restore_record(self, random):
        if entries := self.client.get("/trash").json()["results"]:
            response = self.client.post(f"/trash/{random.choice(entries)['id']}/restore")
            assert response.status_code in (204, 409)

    @rule()
    def empty_trash(self):
        assert self.client.delete("/trash").status_code == 204

    @rule()
    def import_previous_backup(self):
        self.client.import_records(self.backup)
        self.backup = self.live_records

    @rule(page_count=st.integers(1, 4))
    def sync_pages(self, page_count):
        for _ in range(page_count):
            if not self.device.sync_page()["hasNextPage"]:
                assert self.device.records == export_records_by_id(self.client)

    @invariant()
    def check_references(self):
        self.live_records = self.client.export_records()
        live_ids = {record["id"] for records in self.live_records.values() for record in records}
        assert set(UUID_PATTERN.findall(str(self.live_records))) == live_ids

        for campaign in self.live_records["campaigns"]:
            assert sorted(campaign["adventureOrder"]) == sorted(
                adventure["id"]
                for adventure in self.live_records["adventures"]
                if adventure["campaignId"] == campaign["id"]
            )

    def teardown(self):
        self.device.sync_all_pages()
        assert self.device.records == export_records_by_id(self.client)

        profile = self.client.profile
        profile.refresh_from_db()
        rows = [row for model in RECORD_MODELS for row in model.objects.filter(owner=profile)]
        assert profile.record_count == len(rows)
        assert profile.text_bytes == sum(map(measure_text_bytes, rows))

    def choose_records(self, entity_type, random, max_count=1):
        records = self.live_records[entity_type]
        return random.sample(records, min(max_count, len(records)))

    def choose_references(self, entity_type, random):
        values = {}
        for source_type, field_name, target_type in REFERENCES:
            if source_type == entity_type:
                target_ids = [row["id"] for row in self.choose_records(target_type, random, 2)]
                is_list = isinstance(self.templates[entity_type][field_name], list)
                values[field_name] = target_ids if is_list else next(iter(target_ids), None)
        if entity_type == "relationships":
            values[random.choice(["targetRoleId", "targetNpcId"])] = None
        return values


@pytest.mark.django_db
def test_synced_copy_always_ends_equal_to_the_export(monkeypatch):
    monkeypatch.setattr("apps.sync.services.PAGE_ROW_COUNT", 4)

    run_state_machine_as_test(
        SyncMachine,
        settings=settings(
            max_examples=10,
            stateful_step_count=30,
            derandomize=True,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
