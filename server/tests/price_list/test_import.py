import io
from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import update

from candela.clock import get_current_time
from candela.database import session
from candela.price_list import importer
from candela.price_list.models import PriceListUpload
from candela.price_list.tasks import prune_price_list_uploads
from tests.builders import create_product
from tests.price_list.files import build_workbook, get_products


def upload_file(client, content):
    data = content.encode() if isinstance(content, str) else content
    return client.post("/admin/price-lists", data={"file": (io.BytesIO(data), "list")})


@pytest.fixture
def send_list(admin_client):
    """Upload `content`, then preview or import it with the suggested settings, as the app does."""

    def send(action, content, **overrides):
        price_list = upload_file(admin_client, content).json
        columns = price_list["sheets"][price_list["suggestedSheetIndex"]]["columns"]
        settings = {
            "sheetIndex": price_list["suggestedSheetIndex"],
            "fields": [column["suggestedField"] for column in columns],
            "pricesIncludeGst": any(column["suggestsIncludedGst"] for column in columns),
        }
        path = f"/admin/price-lists/{price_list['id']}/{action}"
        return admin_client.post(path, json=settings | overrides)

    return send


def get_reasons(response):
    return {row["rowNumber"]: row["reason"] for row in response.json["rows"] if row["reason"]}


def test_supplier_list_with_title_sections_and_total_is_imported(send_list):
    rows = [
        ["Lumsara price list 2027"],
        [],
        ["Sr", "Item No", "Description", "Watt", "Cut-out", "Dealer price", "MRP"],
        ["Downlights"],
        [1, "LS-DL09", "Halo 9W", "9W", "Ø75 mm", 700, 1180],
        [],
        [None, "Total", None, None, None, 700, 1180],
    ]
    workbook = build_workbook({"Terms": [["Freight extra"]], "List": rows})

    counts = send_list("import", workbook, defaultBrand="Lumsara").json

    product = get_products()["LS-DL09"]
    assert (counts["newCount"], counts["skippedCount"], counts["invalidCount"]) == (1, 2, 0)
    assert (product.name, product.brand, product.wattage) == ("Halo 9W", "Lumsara", 9)
    assert (product.cut_out, product.price, product.extra_specs) == ("Ø75 mm", 1000, {})


def test_two_row_header_does_not_make_the_dealer_price_the_price(send_list):
    send_list("import", "Code,Name,Price,\n,,Dealer,MRP\nA,Lamp,700,1180")

    assert get_products()["A"].price == 1000


def test_rows_below_a_header_with_other_columns_are_invalid(send_list):
    text = "Code,Watt,Price\nA,9,500\nCode,Price,Watt\nB,600,12\nCode,Watt,Price\nC,7,700"

    preview = send_list("preview", text)

    assert [row["modelNo"] for row in preview.json["rows"] if row["status"] == "new"] == ["A", "C"]
    assert get_reasons(preview)[4] == "The columns change at row 3. Import this part separately."


def test_prices_are_read_and_an_unreadable_one_names_its_cell(send_list):
    text = 'Model,Price\nA,"1,23,456.50"\nB,"₹ 1,250/-"\nC,Rs. 950\nD,On request'

    preview = send_list("preview", text)

    assert [row["price"] for row in preview.json["rows"]] == [123456.5, 1250, 950, None]
    assert get_reasons(preview) == {5: "Cell B5: “On request” is not a price."}


def test_mrp_is_reduced_by_the_rate_of_the_row_the_product_or_the_default(send_list):
    create_product(model_no="B", gst_rate=12)

    send_list("import", 'Code,MRP,GST\nA,1050,5\nB,1120,\nC,"₹1,180",')

    assert [product.price for product in get_products().values()] == [1000] * 3


def test_second_import_updates_what_the_first_created(send_list):
    first = send_list("import", "\ufeffModel;Name;Price\nA;Lamp;100\nB;Spot;200").json
    second = send_list("import", "\ufeffModel;Name;Price\nA;Lamp;150\nB;Spot;200").json

    assert (first["newCount"], first["changedCount"]) == (2, 0)
    assert (second["newCount"], second["changedCount"], second["unchangedCount"]) == (0, 1, 1)
    assert [(product.price, product.version) for _, product in sorted(get_products().items())] == [
        (150, 2),
        (200, 1),
    ]


def test_new_and_changed_rows_are_written_across_batches(send_list, monkeypatch):
    monkeypatch.setattr(importer, "UPSERT_BATCH_SIZE", 2)
    stored_id = create_product(model_no="B").id

    send_list("import", "Model,Price\nA,1\nB,2\nC,9999999.99")

    products = get_products()
    assert {
        model_no: (product.price, product.version) for model_no, product in products.items()
    } == {
        "A": (1, 1),
        "B": (2, 2),
        "C": (Decimal("9999999.99"), 1),
    }
    assert products["B"].id == stored_id


def test_text_with_json_metacharacters_is_stored_unchanged(send_list):
    text = 'Ø6" \\u0000 {null} 💡'
    rows = [["Model", "Name", "Price", "Finish"], ["A", text, 1, text]]

    send_list(
        "import", build_workbook({"List": rows}), fields=["modelNo", "name", "price", "extraSpec"]
    )

    product = get_products()["A"]
    assert (product.name, product.extra_specs) == (text, {"Finish": text})


def test_model_numbers_keep_leading_zeros_and_gain_no_decimals(send_list):
    send_list("import", build_workbook({"List": [["Model", "Price"], ["00123", 1], [4501, 2]]}))

    assert set(get_products()) == {"00123", "4501"}


@pytest.mark.parametrize(
    ("cell", "expected"), [("9405.0", "9405"), ("94051100.0", "94051100"), ("9405.10", "940510")]
)
def test_hsn_code_gains_no_digit_from_a_floating_point_export(send_list, cell, expected):
    send_list("import", f"Model,Price,HSN\nA,1,{cell}")

    assert get_products()["A"].hsn_code == expected


def test_repeated_model_number_invalidates_and_names_both_rows(send_list):
    preview = send_list("preview", "Model,Price\nA1,1\nB1,2\na1,3")

    assert get_reasons(preview) == dict.fromkeys([2, 4], "This model number is on rows 2 and 4.")


def test_unmapped_fields_and_blank_cells_leave_the_product_alone(send_list):
    photos = ["/media/key/large.jpg"]
    create_product(model_no="LS-A", name="Halo", cct="3000K", wattage=9, catalog_image_urls=photos)

    send_list("import", "Model,Name,Watt,Price\nls-a,,-,1200", defaultBrand="Other")

    product = get_products()["LS-A"]
    assert (product.name, product.brand, product.cct) == ("Halo", "Lumsara", "3000K")
    assert (product.wattage, product.catalog_image_urls, product.price) == (9, photos, 1200)


def test_chosen_extra_spec_is_merged_with_the_stored_ones(send_list):
    create_product(model_no="A", extra_specs={"Material": "Brass", "Finish": "Black"})

    send_list("import", "Model,Finish,Margin\nA,White,40%", fields=["modelNo", "extraSpec", None])

    assert list(get_products()["A"].extra_specs.items()) == [
        ("Material", "Brass"),
        ("Finish", "White"),
    ]


def test_preview_shows_changes_and_writes_nothing(send_list):
    create_product(model_no="A", price=Decimal(1000))

    rows = send_list("preview", "Model,Price\nA,1250.5\nB,5").json["rows"]

    assert [row["status"] for row in rows] == ["changed", "new"]
    assert rows[0]["changes"] == [{"label": "Price", "before": "₹1,000", "after": "₹1,250.50"}]
    assert [product.price for product in get_products().values()] == [1000]


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("A,Lamp,", "needs a price"),
        ("A,,950", "needs a name"),
        (",Lamp,950", "Cell A2 has no model number"),
        ("A,Lamp,1,250", "Cell D2 is beyond the last heading"),
        (f"A,{'x' * 301},950", "Name: too long"),
    ],
)
def test_invalid_row_has_its_reason(send_list, row, cause):
    assert cause in get_reasons(send_list("preview", f"Model,Name,Price\n{row}"))[2]


def test_model_number_of_a_deleted_product_creates_a_new_one(send_list):
    deleted_product = create_product(model_no="A", deleted=True)

    send_list("import", "Model,Price\nA,5")

    assert get_products()["A"].id != deleted_product.id


def test_imported_products_reach_phones(send_list, member_client, events):
    create_product(model_no="A")
    cursor = member_client.get("/sync").json["cursor"]
    events.drain()

    send_list("import", "Model,Price\nA,5\nB,6")

    products = member_client.get("/sync", query_string={"since": cursor}).json["products"]
    assert {product["modelNo"]: product["price"] for product in products} == {"A": 5, "B": 6}
    assert "sync" in [event.name for event in events.drain()]


def test_failure_after_the_writes_imports_nothing(send_list, monkeypatch):
    def raise_error():
        raise RuntimeError("simulated failure")

    monkeypatch.setattr(importer, "announce_catalog_change", raise_error)

    assert send_list("import", "Model,Price\nA,5").status_code == 500
    assert get_products() == {}


@pytest.mark.parametrize(
    "overrides",
    [
        {"fields": [None, "price"]},
        {"fields": ["modelNo", "modelNo"]},
        {"fields": ["modelNo"]},
        {"sheetIndex": 1},
    ],
)
def test_unusable_settings_are_refused(send_list, overrides):
    response = send_list("import", "Model,Price\nA,5", **overrides)

    assert (response.status_code, response.json["code"]) == (422, "invalid_price_list")


def test_sheet_with_only_headings_is_refused(send_list):
    assert "no products" in send_list("preview", "Model,Price").json["message"]


def test_member_cannot_upload(member_client):
    assert upload_file(member_client, "Model,Price\nA,5").status_code == 403


def test_upload_expires_after_a_day(admin_client):
    upload_id = upload_file(admin_client, "Model,Price\nA,5").json["id"]
    uploaded_at = get_current_time() - timedelta(hours=25)
    session.execute(update(PriceListUpload).values(created_at=uploaded_at))

    prune_price_list_uploads()

    settings = {"fields": ["modelNo", "price"], "pricesIncludeGst": False}
    response = admin_client.post(f"/admin/price-lists/{upload_id}/preview", json=settings)
    assert response.status_code == 404
