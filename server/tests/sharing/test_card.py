import io
import random

import pytest
from PIL import Image

from candela.media.service import store_image
from tests.builders import build_item, create_image_bytes, create_product, create_quotation
from tests.support.pages import fetch_page

PUBLIC_URL = "https://quotes.example.com"


def fetch_card(client, path):
    image_url = fetch_page(client, path).get_card_property("og:image")
    assert image_url.startswith(f"{PUBLIC_URL}{path}/")
    return client.get(image_url.removeprefix(PUBLIC_URL)).data


def create_pictured_product(image_bytes):
    return create_product(render_image_urls=[store_image(image_bytes)])


def test_card_of_a_6_mb_render_is_a_small_jpeg(client, share_products):
    render = io.BytesIO()
    noise = random.Random(1).randbytes(2000 * 1050 * 3)
    Image.frombytes("RGB", (2000, 1050), noise).save(render, "PNG", compress_level=0)
    assert render.tell() > 6_000_000

    card = fetch_card(client, share_products(create_pictured_product(render.getvalue())))

    image = Image.open(io.BytesIO(card))
    assert (image.format, image.size) == ("JPEG", (1200, 630))
    assert len(card) < 300_000


def test_card_tiles_the_first_three_pictures(client, share_products):
    colors = ["#f00", "#0f0", "#00f", "#fff"]
    products = [create_pictured_product(create_image_bytes(color=color)) for color in colors]

    image = Image.open(io.BytesIO(fetch_card(client, share_products(*products))))

    pixels = [image.getpixel((x, 315)) for x in (200, 600, 1000)]
    assert [[value > 128 for value in pixel] for pixel in pixels] == [
        [True, False, False],
        [False, True, False],
        [False, False, True],
    ]


@pytest.mark.parametrize("image_urls", [[], ["/media/missing_______________/large.jpg"]])
def test_link_without_a_picture_still_has_a_card(client, member, share_quotation, image_urls):
    path = share_quotation(create_quotation(member, [build_item(image_urls=image_urls)]))

    assert Image.open(io.BytesIO(fetch_card(client, path))).size == (1200, 630)


def test_quotation_card_names_the_customer_and_no_amount(client, member, share_quotation):
    page = fetch_page(client, share_quotation(create_quotation(member)))

    assert page.get_card_property("og:title") == "Lighting quotation for Sample Client"
    assert "₹" not in str(page.find_all("meta"))


def test_revoked_link_has_no_card(client, member_client, share_products):
    path = share_products(create_product())
    member_client.delete(f"/share/links/{path.removeprefix('/s/')}")

    assert client.get(f"{path}/card.jpg").status_code == 404
