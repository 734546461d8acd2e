import json
import re
from decimal import Decimal
from pathlib import Path

import pytest

from candela.sharing.pages.specs import select_client_specs
from tests.builders import create_product, save_row
from tests.support.pages import fetch_page

CASES_PATH = Path(__file__).parents[3] / "test-cases" / "price-specs.json"
RENDER_URL = "/media/render________________/large.jpg"
PHOTO_URL = "/media/photo_________________/large.jpg"


def test_lookbook_lists_products_in_the_chosen_order(client, share_products):
    names = ["Venu Pendant", "Halo Downlight", "Orbit Chandelier"]
    products = {name: create_product(name=name) for name in sorted(names)}

    text = fetch_page(client, share_products(*(products[name] for name in names))).text

    assert "Three lights, chosen for you" in text
    assert sorted(names, key=text.index) == names


@pytest.mark.parametrize(
    ("render_urls", "expected_url"), [([RENDER_URL], RENDER_URL), ([], PHOTO_URL)]
)
def test_render_replaces_the_catalog_photo(client, share_products, render_urls, expected_url):
    product = create_product(render_image_urls=render_urls, catalog_image_urls=[PHOTO_URL])

    images = fetch_page(client, share_products(product)).find_all("img")

    assert [image["src"] for image in images] == [expected_url]


def test_product_page_shows_each_spec_that_has_a_value(client, share_products):
    product = create_product(
        model_no="LS-DL12", wattage=7.5, cct="3000K", extra_specs={"Finish": "White", "CRI": " "}
    )

    text = fetch_page(client, share_products(product)).text

    assert "Model LS-DL12 Wattage 7.5 W Colour temperature 3000K Finish White Ask about" in text


@pytest.mark.parametrize("product_count", [1, 3])
def test_no_price_free_output_holds_a_price(client, share_products, product_count):
    extra_specs = {"MRP": "1,03,429", "Remarks": "Rs. 87,651 until March"}
    products = [
        create_product(price=Decimal("87651.25"), extra_specs=extra_specs)
        for _ in range(product_count)
    ]
    path = share_products(*products)

    html = client.get(path).text

    # Ids and tokens are random, and may hold any digits.
    content = re.sub(r"[0-9a-f-]{36}|[A-Za-z0-9]{22}", "", html)
    assert not re.search(r"₹|87,?651|1,?03,?429|price|MRP", content, re.IGNORECASE)
    assert client.get(f"{path}/status").status_code == 404


@pytest.mark.parametrize("case", json.loads(CASES_PATH.read_text("utf-8")))
def test_price_specs_are_recognised(case):
    assert (select_client_specs([(case["label"], case["value"])]) == []) is case["isPrice"]


def test_deleted_product_leaves_the_lookbook(client, share_products):
    products = [create_product(name=name) for name in ("Venu", "Halo", "Orbit")]
    path = share_products(*products)
    products[0].deleted = True
    save_row(products[0])

    text = fetch_page(client, path).text

    assert "Two lights" in text
    assert "Venu" not in text


def test_link_to_a_deleted_product_says_whom_to_contact(client, share_products):
    product = create_product()
    path = share_products(product)
    product.deleted = True
    save_row(product)

    assert "Please ask Showroom Member" in fetch_page(client, path).text
