from tests.client import read_body
from tests.sample_records import ENTITY_TYPES


class Device:
    """A local copy of a profile's records, kept by sync alone."""

    def __init__(self, client):
        self.client = client
        self.query = {}
        self.records = {entity_type: {} for entity_type in ENTITY_TYPES}

    def sync_page(self):
        page = read_body(self.client.get("/sync", self.query), 200)
        for entity_type, records in self.records.items():
            records.update((record["id"], record) for record in page["records"][entity_type])
            for record_id in page["deletedIds"][entity_type]:
                records.pop(record_id, None)
        self.query = {"cursor": page["cursor"]}
        return page

    def sync_all_pages(self):
        pages = [self.sync_page()]
        while pages[-1]["hasNextPage"]:
            pages.append(self.sync_page())
        return pages


def export_records_by_id(client):
    """Return the server's records in the shape of `Device.records`."""
    return {
        entity_type: {record["id"]: record for record in records}
        for entity_type, records in client.export_records().items()
    }
