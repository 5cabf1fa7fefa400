import pytest

from apps.pdf.typesetting.document import PdfDocument
from tests.client import read_error

TOO_LARGE_ERROR = (413, "document_too_large")
LONG_TEXTS = [pytest.param("a\n" * 200, id="lines"), pytest.param("ford " * 3000, id="prose")]


@pytest.fixture(autouse=True)
def _lower_page_limit(monkeypatch):
    monkeypatch.setattr("apps.pdf.limits.MAX_PAGE_COUNT", 3)


@pytest.fixture
def _forbid_typesetting(monkeypatch):
    monkeypatch.delattr(PdfDocument, "add_pages")


@pytest.mark.usefixtures("_forbid_typesetting")
@pytest.mark.parametrize("text", LONG_TEXTS)
def test_long_sheet_is_refused_before_typesetting(create_in_scenario, request_scenario_pdf, text):
    create_in_scenario("roles", name="Edda", playerText=text)

    assert read_error(request_scenario_pdf()) == TOO_LARGE_ERROR


@pytest.mark.usefixtures("_forbid_typesetting")
@pytest.mark.parametrize("text", LONG_TEXTS)
def test_long_booklet_is_refused_before_typesetting(api_client, text):
    adventure = api_client.create_record("adventures", title="Bells", scenes=[{"body": text}])

    assert read_error(api_client.get(f"/adventures/{adventure['id']}/pdf")) == TOO_LARGE_ERROR


def test_underestimated_document_stops_at_the_page_limit(create_in_scenario, request_scenario_pdf):
    create_in_scenario("roles", name="Edda", playerText="> A quote\n\n" * 100)

    assert read_error(request_scenario_pdf()) == TOO_LARGE_ERROR


def test_document_stops_at_the_timeout(create_in_scenario, request_scenario_pdf, monkeypatch):
    monkeypatch.setattr("apps.pdf.typesetting.document.RENDER_TIMEOUT_SECONDS", 0)
    create_in_scenario("roles", name="Edda")

    assert read_error(request_scenario_pdf()) == TOO_LARGE_ERROR
