import io
import zipfile

import pytest

from candela.price_list import reader
from candela.price_list.layout import find_table
from candela.price_list.reader import PriceListError, read_sheets
from tests.price_list.files import build_workbook

HEADINGS = ["Model", "Name", "Price"]


def read_table(data):
    return find_table(read_sheets(data)[0])


@pytest.mark.parametrize(
    "text",
    [
        "Model,Name,Price\nA1,Lamp,950\n",
        "\ufeffModel;Name;Price\r\nA1;Lamp;950",
        "Model\tName\tPrice\rA1\tLamp\t950\r",
        "sep=;\nModel;Name;Price\nA1;Lamp;950",
        "Lumsara, Mumbai, price list, 2027\n\nModel;Name;Price\n;;\nA1;Lamp;950\n;;\n",
        '"Model", "Name", "Price",\n" A1\u200b", "Lamp\u00a0", "950",\n',
    ],
)
def test_csv_dialects_give_the_same_table(text):
    table = read_table(text.encode())

    assert table.headings == HEADINGS
    assert [row.cells for row in table.rows] == [["A1", "Lamp", "950"]]


def test_row_numbers_count_blank_rows_and_not_wrapped_lines():
    table = read_table(b'Title\n\nModel,Name,Price\nA1,"Two\nlines",1\n\nA2,Lamp,2')

    assert [(row.number, row.cells[1]) for row in table.rows] == [(4, "Two lines"), (6, "Lamp")]


def test_list_without_a_header_keeps_its_first_row():
    table = read_table(b"A1,Lamp,950\nA2,Spot,400")

    assert (table.headings, len(table.rows)) == (["", "", ""], 2)


def test_workbook_cells_are_read_as_displayed():
    data = build_workbook(
        {"List": [["Model", "GST", "Price"], [123, 0.18, 950]]}, {"A2": "00000", "B2": "0%"}
    )

    assert read_table(data).rows[0].cells == ["00123", "18%", 950]


@pytest.mark.parametrize(
    ("data", "cause"),
    [
        (b"", "empty"),
        (b"\n,,\n", "empty"),
        ("Model,Size\nA1,Ø75".encode("cp1252"), "CSV UTF-8"),
        ("Model,Name".encode("utf-16"), "CSV UTF-8"),
        (b'Model,Name\nA1,"Lamp\nA2,Spot', "quotation mark"),
        (b"\xd0\xcf\x11\xe0 old workbook", ".xls"),
        (b"PK\x03\x04 truncated", "could not be opened"),
        (b"x" * (20 * 1024 * 1024 + 1), "20 MB"),
        (b"A1,1\n" * 60_000, "50,000 rows"),
    ],
    ids=range(9),
)
def test_unreadable_file_is_refused_with_its_cause(data, cause):
    with pytest.raises(PriceListError, match=cause):
        read_sheets(data)


def test_workbook_that_expands_past_the_limit_is_refused(monkeypatch):
    monkeypatch.setattr(reader, "MAX_EXPANDED_BYTES", 1000)
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", " " * 1001)

    with pytest.raises(PriceListError, match="too much data"):
        read_sheets(buffer.getvalue())
