from datetime import timedelta

from django.utils import timezone

from apps.records.models import Deletion
from apps.scenarios.models import PlotPart, Role, Scenario
from apps.trash.tasks import purge_trash


def delete_scenario(client, title, age=timedelta()):
    client.delete_record("scenarios", client.create_record("scenarios", title=title))
    Deletion.objects.filter(title=title).update(deleted_at=timezone.now() - age)


def test_emptying_the_trash_removes_the_rows_with_their_dependants(api_client, records):
    api_client.delete_record("scenarios", records["scenarios"])

    assert api_client.delete("/trash").status_code == 204

    assert [model.objects.count() for model in (Deletion, Scenario, Role, PlotPart)] == [0, 0, 0, 0]


def test_emptying_the_trash_changes_no_live_record(api_client, records):
    for entity_type in ("factions", "plots", "campaigns"):
        api_client.delete_record(entity_type, records[entity_type])
    live_records = api_client.export_records()

    api_client.delete("/trash")

    assert api_client.export_records() == live_records


def test_emptying_the_trash_keeps_that_of_another_profile(api_client, other_client):
    delete_scenario(api_client, "Border Feud")

    other_client.delete("/trash")

    assert api_client.list_trash_titles() == ["Border Feud"]


def test_task_purges_the_entries_of_every_profile_after_30_days(api_client, other_client):
    delete_scenario(api_client, "Expired", age=timedelta(days=30, minutes=1))
    delete_scenario(other_client, "Long expired", age=timedelta(days=90))
    delete_scenario(api_client, "Recent", age=timedelta(days=29, hours=23))

    purge_trash.apply(throw=True)

    assert [scenario.title for scenario in Scenario.objects.all()] == ["Recent"]


def test_dependant_of_several_deleted_parents_is_purged_with_the_first(api_client, records):
    cursor = api_client.get("/sync").json()["cursor"]
    for entity_type in ("libraryItems", "roles", "scenarios"):
        api_client.delete_record(entity_type, records[entity_type])
    api_client.restore_record(records["libraryItems"])
    Deletion.objects.filter(title="Edda").update(deleted_at=timezone.now() - timedelta(days=31))

    purge_trash.apply(throw=True)

    deleted_ids = api_client.get("/sync", {"cursor": cursor}).json()["deletedIds"]
    assert deleted_ids["relationships"] == [records["relationships"]["id"]]


def test_beat_schedules_the_task(settings):
    assert settings.CELERY_BEAT_SCHEDULE["purge-trash"]["task"] == purge_trash.name
