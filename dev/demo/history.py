"""Eight weeks of demo quotations and engagement, the same on every run but dated from now."""

from collections import Counter
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import product as list_combinations
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from history_stories import (
    PLACE_NAMES,
    ROOMS_BY_CLIENT_KIND,
    Story,
    VisitStory,
    create_past_story,
    list_featured_stories,
)
from sqlalchemy import select

from candela.catalog.models import Product
from candela.clock import get_current_time, normalize_timestamp
from candela.company.service import get_company
from candela.customers.models import Customer
from candela.database import session
from candela.engagement.models import ItemView, ResponseRecord, Visit
from candela.engagement.responses import store_response
from candela.quotations.models import Quotation
from candela.quotations.schemas import QuoteItemInput
from candela.quotations.service import set_items
from candela.sharing.links import create_token
from candela.sharing.models import LookbookItem, ShareLink
from candela.sharing.pages.specs import list_product_specs
from candela.sync.revisions import allocate_revision
from candela.team.models import User

HISTORY_LENGTH = timedelta(weeks=8)
PAST_STORY_COUNTS = {"Showroom Member": 24, "Projects Member": 27, "Trade Member": 21}
DEFAULT_PAST_STORY_COUNT = 13
# These users have the featured stories, so that either login shows every insight.
FEATURED_USER_NAMES = ("Showroom Member", "Demo Admin")
LOOKBOOKS = [
    (["OV-PG25", "OV-PS28-SM", "HS-PT45", "KV-PL55"], VisitStory(timedelta(hours=5), 97)),
    (["OV-CR03"], VisitStory(timedelta(days=1, hours=7), 34)),
]
TIME_TO_SEND = timedelta(minutes=20)


def seed_history() -> None:
    """Add quotations, customers, links and visits for every user. The caller commits."""
    seeder = HistorySeeder()
    for user in session.scalars(select(User).order_by(User.email)).all():
        seeder.seed_user(user)


def list_page_items(link: ShareLink) -> list[tuple[UUID, UUID | None, str]]:
    """Return the item id, product id and name of each item that `link` shows."""
    if link.quotation:
        return [(item.id, item.product_id, item.name_snapshot) for item in link.quotation.items]
    products = [session.get_one(Product, item.product_id) for item in link.lookbook_items]
    return [(product.id, product.id, product.name) for product in products]


class HistorySeeder:
    def __init__(self) -> None:
        self.random = Random(8)
        self.now = get_current_time()
        self.company = get_company()
        self.products = {product.model_no: product for product in session.scalars(select(Product))}
        self.clients = list(list_combinations(PLACE_NAMES, ROOMS_BY_CLIENT_KIND))
        self.random.shuffle(self.clients)
        self.counters: Counter[str] = Counter()

    def get_time(self, age: timedelta) -> datetime:
        return normalize_timestamp(self.now - age)

    def seed_user(self, user: User) -> None:
        stories = list_featured_stories() if user.name in FEATURED_USER_NAMES else []
        min_age = timedelta(days=6 if stories else 0, hours=6)
        story_count = PAST_STORY_COUNTS.get(user.name, DEFAULT_PAST_STORY_COUNT)
        for index in range(story_count):
            place_name, kind = self.clients.pop()
            position = (index + self.random.random()) / story_count
            age = min_age + (HISTORY_LENGTH - timedelta(days=1) - min_age) * position
            rooms = {
                room: [
                    (model_no, qty + self.random.randint(0, qty // 2)) for model_no, qty in items
                ]
                for room, items in ROOMS_BY_CLIENT_KIND[kind].items()
            }
            stories.append(create_past_story(f"{place_name} {kind}", rooms, age, self.random))
        for story in sorted(stories, key=lambda story: story.age, reverse=True):
            quotation = self.add_quotation(user, story)
            if story.state != "draft":
                self.share_quotation(quotation, story)
        for model_numbers, visit in LOOKBOOKS:
            self.add_lookbook(user, model_numbers, visit)

    def add_quotation(self, user: User, story: Story) -> Quotation:
        created_at = self.get_time(story.age + TIME_TO_SEND)
        created_on = created_at.astimezone(ZoneInfo(self.company.time_zone)).date()
        prefix = f"Q-{created_on.year}-{user.quote_prefix}"
        self.counters[prefix] += 1
        document = {"owner_id": user.id, "updated_at": created_at, "revision": allocate_revision()}
        phone = f"+91 90000 {self.counters.total():05}"
        quotation = Quotation(
            **document,
            number=f"{prefix}{self.counters[prefix]:04}",
            customer=Customer(**document, name=story.client_name, phone=phone),
            state=story.state,
            quote_discount_pct=Decimal(self.random.choice([0, 0, 3, 5])),
            terms=self.company.default_terms,
            valid_until=created_on + timedelta(days=story.validity_days),
            created_at=created_at,
        )
        items = [
            self.build_item(self.products[model_no], qty, room)
            for room, room_items in story.rooms.items()
            for model_no, qty in room_items
        ]
        set_items(quotation, items)
        session.add(quotation)
        session.flush()
        return quotation

    def build_item(self, product: Product, qty: int, room: str) -> QuoteItemInput:
        specs = [spec for spec in list_product_specs(product) if spec[0] != "Model"]
        return QuoteItemInput(
            product_id=product.id,
            name_snapshot=product.name,
            model_no_snapshot=product.model_no,
            qty=qty,
            unit_price=product.price,
            catalog_price=product.price,
            discount_pct=10 if qty >= 10 or product.price > 50_000 else 0,
            gst_rate=product.gst_rate,
            room=room,
            brand=product.brand,
            hsn_code=product.hsn_code,
            image_urls=product.render_image_urls or product.catalog_image_urls,
            specs=[{"label": label, "value": value} for label, value in specs],
        )

    def share_quotation(self, quotation: Quotation, story: Story) -> None:
        quotation.share_token = create_token()
        quotation.sent_at = self.get_time(story.age)
        link = ShareLink(
            token=quotation.share_token,
            kind="quotation",
            owner_id=quotation.owner_id,
            quotation_id=quotation.id,
            created_at=quotation.sent_at,
        )
        session.add(link)
        visits = [self.add_visit(link, visit) for visit in story.visits]
        if not visits:
            return
        quotation.open_count = len(visits)
        quotation.first_opened_at = visits[0].opened_at
        quotation.last_opened_at = visits[-1].opened_at
        if story.state in ("won", "lost"):
            delay = min(story.visits[-1].age / 2, timedelta(days=self.random.uniform(1, 9)))
            quotation.state_changed_at = self.get_time(story.visits[-1].age - delay)
        if story.response:
            kind, note = story.response
            record = ResponseRecord(
                quotation_id=quotation.id,
                kind=kind,
                note=note,
                version=quotation.version,
                grand_total=quotation.grand_total,
                at=visits[-1].last_event_at,
            )
            store_response(quotation, record)

    def add_lookbook(self, user: User, model_numbers: list[str], visit: VisitStory) -> None:
        link = ShareLink(
            token=create_token(),
            kind="lookbook" if len(model_numbers) > 1 else "product",
            owner_id=user.id,
            created_at=self.get_time(visit.age + TIME_TO_SEND),
            lookbook_items=[
                LookbookItem(position=position, product_id=self.products[model_no].id)
                for position, model_no in enumerate(model_numbers)
            ],
        )
        session.add(link)
        self.add_visit(link, visit)

    def add_visit(self, link: ShareLink, story: VisitStory) -> Visit:
        session.flush()
        opened_at = self.get_time(story.age)
        visit = Visit(
            link_id=link.id,
            quotation_id=link.quotation_id,
            visit_key=uuid4().hex,
            viewer_key=f"{link.id.hex}-{story.device}",
            device=story.device,
            opened_at=opened_at,
            last_event_at=opened_at + timedelta(seconds=story.seconds),
            is_closed=True,
            seconds=story.seconds,
        )
        session.add(visit)
        session.flush()
        # Attention falls down the page, and a short visit does not reach its end.
        items = list_page_items(link)[: 2 + story.seconds // 30]
        weights = [self.random.uniform(0.6, 1.4) / (index + 1) for index in range(len(items))]
        session.add_all(
            ItemView(
                visit_id=visit.id,
                item_id=item_id,
                product_id=product_id,
                name=name,
                seconds=int(story.seconds * 0.8 * weight / sum(weights)),
            )
            for (item_id, product_id, name), weight in zip(items, weights, strict=True)
        )
        return visit
