import io

import pytest
from PIL import Image

from candela.media.service import read_media
from tests.builders import create_image_bytes, create_product
from tests.price_list.files import build_workbook, get_products


@pytest.fixture
def run_import(app, tmp_path):
    def invoke_command(content, *options):
        path = tmp_path / "list"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return app.test_cli_runner().invoke(args=["import-price-list", str(path), *options])

    return invoke_command


@pytest.fixture
def write_photos(tmp_path):
    def write_files(widths_by_name):
        for name, width in widths_by_name.items():
            (tmp_path / name).write_bytes(create_image_bytes((width, 10)))
        return str(tmp_path)

    return write_files


def get_widths(urls):
    return [Image.open(io.BytesIO(read_media(url))).width for url in urls]


def test_import_prints_its_counts(run_import):
    result = run_import("Code,Name,MRP\nA,Lamp,1180", "--brand", "Lumsara")

    assert (result.exit_code, result.stdout) == (
        0,
        "1 created, 0 updated, 0 unchanged, 0 invalid.\n",
    )
    assert (get_products()["A"].price, get_products()["A"].brand) == (1000, "Lumsara")


def test_invalid_row_is_reported_and_valid_rows_are_imported(run_import):
    result = run_import("Code,Price\nA,5\nB,POA")

    assert result.exit_code == 1
    assert "Row 3 invalid: Cell B3" in result.stderr
    assert set(get_products()) == {"A"}


def test_dry_run_lists_changes_and_writes_nothing(run_import):
    result = run_import("Code,Name,Price\nA,Lamp,5", "--dry-run")

    assert "new A: Name Lamp; Price ₹5; GST rate 18%" in result.stdout
    assert get_products() == {}


def test_map_overrides_the_suggested_columns(run_import):
    text = "Code,MRP,Offer,Finish\nA,1180,900,Black"

    run_import(text, "--map", "offer=price", "--map", "D=extraSpec")

    assert (get_products()["A"].price, get_products()["A"].extra_specs) == (
        900,
        {"Finish": "Black"},
    )


def test_several_product_sheets_need_a_choice(run_import):
    workbook = build_workbook({name: [["Code", "Price"], [name, 5]] for name in ("In", "Out")})

    refusal = run_import(workbook)
    run_import(workbook, "--sheet", "Out")

    assert "--sheet with one of: 'In', 'Out'" in refusal.stderr
    assert set(get_products()) == {"Out"}


def test_photos_attach_by_model_number_in_numeric_order(run_import, write_photos):
    directory = write_photos({"a_10.jpg": 30, "A (2).PNG": 20, "A.jpg": 10, "B_7.jpg": 40})

    run_import("Code,Price\nA,5\nB/7,6", "--photos", directory)

    assert get_widths(get_products()["A"].catalog_image_urls) == [10, 20, 30]
    assert get_widths(get_products()["B/7"].catalog_image_urls) == [40]


def test_unmatched_and_damaged_photos_are_reported(run_import, write_photos, tmp_path):
    (tmp_path / "A.jpg").write_bytes(b"damaged")

    result = run_import("Code,Price\nA,5", "--photos", write_photos({"A-2.jpg": 10}))

    assert "A-2.jpg: No product has this model number." in result.stderr
    assert "A.jpg: This file is damaged" in result.stderr
    assert get_products()["A"].catalog_image_urls == []


@pytest.mark.parametrize(("options", "is_replaced"), [([], False), (["--replace-images"], True)])
def test_existing_images_are_replaced_only_on_request(
    run_import, write_photos, options, is_replaced
):
    urls = ["/media/key/large.jpg"]
    create_product(model_no="A", render_image_urls=urls)

    run_import("Code,Price\nA,5", "--renders", write_photos({"A.jpg": 10}), *options)

    assert (get_products()["A"].render_image_urls != urls) is is_replaced
