import pytest

from apps.pdf.labels import load_labels
from tests.client import build_path, list_invalid_fields, read_error

PRINTABLE_RECORDS = [
    ("scenarios", {"title": "Feud"}),
    ("adventures", {"title": "Bells"}),
    ("libraryItems", {"title": "Letter", "type": "handout"}),
]


@pytest.fixture(autouse=True)
def role(create_in_scenario):
    return create_in_scenario("roles", name="Edda", playerText="You lead.")


@pytest.mark.parametrize(("entity_type", "values"), PRINTABLE_RECORDS)
def test_record_of_another_profile_returns_404(api_client, other_client, entity_type, values):
    record = api_client.create_record(entity_type, **values)

    assert other_client.get(f"{build_path(entity_type, record)}/pdf").status_code == 404


@pytest.mark.parametrize(("entity_type", "values"), PRINTABLE_RECORDS)
def test_deleted_record_returns_404(api_client, entity_type, values):
    record = api_client.create_record(entity_type, **values)
    api_client.delete_record(entity_type, record)

    assert api_client.get(f"{build_path(entity_type, record)}/pdf").status_code == 404


def test_role_id_of_another_scenario_prints_nothing(other_client, role):
    other_scenario = other_client.create_record("scenarios", title="Heist")

    response = other_client.get(f"/scenarios/{other_scenario['id']}/pdf", {"roleId": role["id"]})

    assert read_error(response) == (400, "no_roles_to_print")


@pytest.mark.parametrize(
    "parameter_name",
    [
        "documentType",
        "factionId",
        "roleId",
        "includeFields",
        "paperSize",
        "language",
        "doubleSided",
    ],
)
def test_invalid_parameter_returns_400(request_scenario_pdf, parameter_name):
    response = request_scenario_pdf(**{parameter_name: "x\0"})

    assert list_invalid_fields(response) == [parameter_name]


def test_client_that_accepts_only_pdf_gets_one(api_client, scenario):
    response = api_client.get(f"/scenarios/{scenario['id']}/pdf", HTTP_ACCEPT="application/pdf")

    assert (response.status_code, response["Content-Type"]) == (200, "application/pdf")


@pytest.mark.parametrize(
    ("title", "expected_parameter"),
    [
        ('The "Feud" 1/2', 'filename="the-feud-1-2-player-sheets.pdf"'),
        ("../a\r\nb", 'filename="a-b-player-sheets.pdf"'),
        ("Łan", "filename*=utf-8''%C5%82an-player-sheets.pdf"),
        ("x" * 120, f'filename="{"x" * 60}.pdf"'),
    ],
)
def test_title_gives_a_valid_file_name(
    api_client, scenario, request_scenario_pdf, title, expected_parameter
):
    api_client.update_record("scenarios", scenario, title=title)

    assert request_scenario_pdf()["Content-Disposition"] == f"attachment; {expected_parameter}"


@pytest.mark.parametrize(
    ("paper_size", "expected_size"), [("a4", (595, 842)), ("letter", (612, 792))]
)
def test_paper_size_sets_the_page_size(print_scenario, paper_size, expected_size):
    page_box = print_scenario(paperSize=paper_size).pages[0].mediabox

    assert (round(page_box.width), round(page_box.height)) == expected_size


def test_language_parameter_translates_the_labels(print_scenario):
    assert print_scenario(language="es").text.endswith("Página 1")


def test_language_defaults_to_that_of_the_profile(api_client, print_scenario):
    api_client.put("/me", {"language": "de"})

    assert print_scenario().text.endswith("Seite 1")


@pytest.mark.parametrize("language", ["de", "es"])
def test_every_label_is_translated(language):
    assert load_labels(language).keys() == load_labels("en").keys()
