import pytest

from tests.builders import build_item, create_customer, create_product, create_quotation, save_row
from tests.support.pages import fetch_page

MARKUP = "\"'><blink x=1>{{ 7*7 }}&amp;</title></textarea>"


@pytest.fixture(params=["quotation", "lookbook", "product", "unknown"])
def path(request, member, company, share_quotation, share_products):
    """The path of each kind of page, with markup in every text that a user can enter."""
    member.name = company.name = company.address = company.email = MARKUP
    save_row(member)
    if request.param == "unknown":
        return "/s/" + "A" * 22
    if request.param == "quotation":
        texts = dict.fromkeys(["name_snapshot", "model_no_snapshot", "room", "note"], MARKUP)
        item = build_item(**texts, brand=MARKUP, specs=[{"label": MARKUP, "value": MARKUP}])
        customer = create_customer(member, name=MARKUP, address=MARKUP)
        quotation = create_quotation(
            member,
            [item],
            customer=customer,
            terms=MARKUP,
            response_kind="changesRequested",
            response_note=MARKUP,
            response_version=1,
            response_at=customer.updated_at,
        )
        return share_quotation(quotation)
    products = [
        create_product(
            **dict.fromkeys(["name", "brand", "cct", "dimensions"], MARKUP),
            extra_specs={MARKUP: MARKUP},
            render_image_urls=["/media/render________________/large.jpg"],
        )
        for _ in range(1 if request.param == "product" else 2)
    ]
    return share_products(*products)


def test_markup_stays_text(client, path):
    page = fetch_page(client, path)

    assert MARKUP in page.text
    assert not page.find_all("blink")
    assert "<blink" not in client.get(path).text


def test_page_is_private_and_has_a_strict_policy(client, path):
    headers = client.get(path).headers

    assert headers["Content-Security-Policy"].startswith("default-src 'none';")
    assert "unsafe" not in headers["Content-Security-Policy"]
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "private, no-cache"


def test_every_asset_is_served_here_and_cached(client, path):
    page = fetch_page(client, path)
    # A rel="expect" link names an element of the page and fetches nothing.
    urls = [link["href"] for link in page.find_all("link") if link["rel"] != "expect"]
    urls += [script["src"] for script in page.find_all("script")]

    assert all(url.startswith("/s/assets/") for url in urls)
    assert all(client.get(url).cache_control.immutable for url in urls)


def test_asset_of_another_release_is_not_cached(client):
    assert client.get("/s/assets/0123456789ab/styles.css").cache_control.no_cache


@pytest.mark.parametrize("asset_path", ["missing.js", "../routes.py", "fonts/README.md"])
def test_only_listed_assets_are_served(client, asset_path):
    assert client.get(f"/s/assets/0123456789ab/{asset_path}").status_code == 404


@pytest.mark.parametrize("token", ["", "A" * 22, "cut-short", "%00", "é" * 22, "A" * 2000])
def test_unknown_link_gets_a_branded_page(client, company, token):
    page = fetch_page(client, f"/s/{token}")

    assert client.get(f"/s/{token}").status_code == 404
    assert "Please ask Sample Lighting Co. for a new one" in page.text
    assert "tel:+919000000000" in page.get_link_targets()


def test_unknown_link_opens_before_the_company_is_set_up(client):
    assert "Please ask our showroom" in fetch_page(client, "/s/unknown").text


def test_revoked_link_names_the_member_and_nothing_else(
    client, member_client, member, share_quotation
):
    quotation = create_quotation(member)
    path = share_quotation(quotation)
    member_client.delete(f"/share/links/{quotation.share_token}")

    reply = client.get(path)

    assert reply.status_code == 404
    assert "Please ask Showroom Member" in reply.text
    assert not any(detail in reply.text for detail in ("Sample Client", quotation.number, "₹"))
