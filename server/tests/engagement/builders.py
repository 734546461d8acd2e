from uuid import uuid4

from candela.clock import get_current_time
from candela.sharing.links import create_token
from candela.sharing.models import LookbookItem, ShareLink
from tests.builders import create_quotation, save_row


class ClientPage:
    """Sends what the script of one browser tab sends."""

    def __init__(self, client, token, viewer_id=None):
        self.client = client
        self.token = token
        self.ids = {"visitId": uuid4().hex, "viewerId": viewer_id or uuid4().hex}

    def send_event(self, kind, **fields):
        return self.client.post(
            f"/s/{self.token}/events", json={"kind": kind, **self.ids, **fields}
        )

    def send_response(self, kind="accepted", version=1, **fields):
        body = {"kind": kind, "version": version, **fields}
        return self.client.post(f"/s/{self.token}/response", json=body)

    def start_next_visit(self):
        self.ids["visitId"] = uuid4().hex
        return self.send_event("open")


def create_sent_quotation(owner, sent_at=None, **fields):
    sent_at = sent_at or get_current_time()
    defaults = {"state": "sent", "version": 1, "sent_at": sent_at, "share_token": create_token()}
    quotation = create_quotation(owner, **defaults | fields)
    create_quotation_link(quotation, quotation.share_token, created_at=sent_at)
    return quotation


def create_quotation_link(quotation, token, **fields):
    return save_row(
        ShareLink(
            token=token,
            kind="quotation",
            owner_id=quotation.owner_id,
            quotation_id=quotation.id,
            **fields,
        )
    )


def create_lookbook_link(owner, products):
    return save_row(
        ShareLink(
            token=create_token(),
            kind="lookbook" if len(products) > 1 else "product",
            owner_id=owner.id,
            lookbook_items=[
                LookbookItem(position=position, product_id=product.id)
                for position, product in enumerate(products)
            ],
        )
    )


def report_items(quotation, *seconds):
    """Return an event's `items`, with one time for each of the quotation's first items."""
    pairs = zip(quotation.items, seconds, strict=False)
    return [{"itemId": str(item.id), "seconds": item_seconds} for item, item_seconds in pairs]
