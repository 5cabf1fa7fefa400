"""Recognizes the rows in which a spreadsheet sums up the rows above."""

import re

TOTAL_KEYWORDS = (
    "total|totals|subtotal|grand total",
    "Summe|Gesamtsumme|Zwischensumme|Gesamt|Insgesamt|Ergebnis|Gesamtergebnis",
    "totales|total general|suma total",
)
# "Total", "Total:", "Total roles: 42" or "Total (42)", but not "Total Eclipse".
TOTAL_LABEL = re.compile(rf"(?:{'|'.join(TOTAL_KEYWORDS)})(?: [\w ]+:)?\W*(?:\d.*)?", re.IGNORECASE)
# A number with an optional unit: "42", "€1,200" or "42 roles".
QUANTITY = re.compile(r"\W*\d.{0,24}")


def is_total_row(cells: list[str]) -> bool:
    """Return whether the only text in `cells`, apart from quantities, is a total's label."""
    labels = [cell for cell in cells if cell and not QUANTITY.fullmatch(cell)]
    return len(labels) == 1 and TOTAL_LABEL.fullmatch(labels[0]) is not None
