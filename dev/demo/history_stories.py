"""What the demo quotations hold, and what has happened to each."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random

# Each room lists (model number, quantity).
Rooms = dict[str, list[tuple[str, int]]]

VILLA: Rooms = {
    "Living room": [("OV-CH08", 1), ("LS-DL12", 12)],
    "Dining": [("HS-PD40-TC", 2), ("OV-WG15", 2)],
}
CAFE: Rooms = {
    "Seating": [("KV-PR45", 6), ("KV-WF45", 4)],
    "Counter": [("KV-PC03", 2), ("LS-TR20-BK", 5)],
}
APARTMENT: Rooms = {
    "Living room": [("OV-FA200", 1), ("LS-DG10", 10), ("OV-WF40", 2)],
    "Kitchen": [("HS-PL120", 1), ("LS-DL07", 6)],
    "Bedroom": [("OV-PS28-AM", 2), ("LS-DG10", 4)],
}
HOTEL: Rooms = {
    "Lobby": [("OV-CC90", 1), ("OV-TG20", 2), ("LS-DT20", 14)],
    "Guest rooms": [("HS-WS60", 12), ("KV-TP48", 6)],
    "Garden": [("VD-BL60", 8)],
}
STUDIO: Rooms = {
    "Reception": [("HS-TM32-OC", 2), ("HS-PT45", 1)],
    "Workspace": [("LS-MG12", 8), ("OV-TD45", 2)],
}
BOUTIQUE: Rooms = {
    "Shop floor": [("OV-CR03", 1), ("LS-TR20-BK", 16)],
    "Fitting rooms": [("HS-WE30", 4), ("HS-CL42", 2)],
}
FARMHOUSE: Rooms = {
    "Hall": [("HS-CH06", 1), ("KV-FT150", 1), ("KV-PL55", 3)],
    "Veranda": [("VD-WL36", 4), ("VD-WU12", 6)],
}

ROOMS_BY_CLIENT_KIND = {
    "Villa": VILLA,
    "Café": CAFE,
    "Apartments": APARTMENT,
    "Hotel": HOTEL,
    "Studio": STUDIO,
    "Boutique": BOUTIQUE,
    "Farmhouse": FARMHOUSE,
}
PLACE_NAMES = [
    *("Amaltas", "Banyan Court", "Blue Ridge", "Champa", "Coral Bay", "Deodar", "Gulmohar"),
    *("Harbour Lane", "Indigo", "Jacaranda", "Kadamba", "Lotus Pond", "Mango Grove", "Monsoon"),
    *("Neem Tree", "Orchard Hill", "Peepal", "Rain Tree", "Riverbend", "Sandalwood", "Tamarind"),
]


@dataclass(frozen=True)
class VisitStory:
    age: timedelta
    seconds: int
    device: str = "phone"


@dataclass(frozen=True)
class Story:
    client_name: str
    rooms: Rooms
    state: str
    age: timedelta
    # Oldest first.
    visits: tuple[VisitStory, ...] = ()
    validity_days: int = 30
    # A (kind, note) that the client sends at the end of the last visit.
    response: tuple[str, str] | None = None


def list_featured_stories() -> list[Story]:
    """Return one recent quotation for each insight, a win and a draft."""
    return [
        Story(
            "Lakeview Villa",
            VILLA,
            "viewed",
            timedelta(days=2, hours=1),
            (
                VisitStory(timedelta(days=2), 50),
                VisitStory(timedelta(days=1, hours=22), 48),
                VisitStory(timedelta(days=1, hours=2), 160, "computer"),
                VisitStory(timedelta(minutes=12), 114),
            ),
        ),
        Story(
            "Fern Court Café",
            CAFE,
            "viewed",
            timedelta(days=4),
            (
                VisitStory(timedelta(days=3, hours=20), 95),
                VisitStory(timedelta(hours=3), 64),
                VisitStory(timedelta(hours=2), 131),
                VisitStory(timedelta(hours=1), 42),
            ),
        ),
        Story(
            "Juniper Terrace",
            APARTMENT,
            "won",
            timedelta(days=9),
            (VisitStory(timedelta(days=8), 150), VisitStory(timedelta(hours=7), 73)),
        ),
        Story("Studio Ochre", STUDIO, "draft", timedelta(hours=4)),
        Story("Palm Grove, 12B", APARTMENT, "sent", timedelta(days=3, hours=4)),
        Story(
            "Hotel Saffron",
            HOTEL,
            "viewed",
            timedelta(days=6),
            (
                VisitStory(timedelta(days=5, hours=20), 210, "computer"),
                VisitStory(timedelta(hours=20), 145, "computer"),
            ),
            response=("accepted", "Please start with the lobby. We reopen next month."),
        ),
        Story(
            "Cedar House",
            FARMHOUSE,
            "viewed",
            timedelta(days=13),
            (VisitStory(timedelta(days=12, hours=18), 88, "tablet"),),
            validity_days=15,
        ),
        Story(
            "Marigold Boutique",
            BOUTIQUE,
            "viewed",
            timedelta(days=5),
            (VisitStory(timedelta(days=1, hours=5), 176),),
            response=("changesRequested", "Could we have the track lights in white?"),
        ),
    ]


def create_past_story(client_name: str, rooms: Rooms, age: timedelta, random: Random) -> Story:
    """Return a story whose outcome is the more likely to be decided the older it is."""
    if age < timedelta(days=7):
        weights = {"draft": 3, "sent": 2, "viewed": 3, "won": 2}
    elif age < timedelta(days=25):
        weights = {"draft": 1, "sent": 1, "viewed": 3, "won": 4, "lost": 3}
    else:
        weights = {"won": 6, "lost": 5}
    [state] = random.choices(list(weights), list(weights.values()))
    visit_count = {"viewed": random.randint(1, 3), "won": random.randint(2, 5), "lost": 1}
    viewing_window = min(age, timedelta(days=8))
    visits = [
        VisitStory(
            age - viewing_window * (index + random.uniform(0.1, 0.7)) / 6,
            random.randint(25, 240),
            "computer" if index > 0 and random.random() < 0.3 else "phone",
        )
        for index in range(visit_count.get(state, 0))
    ]
    response = ("accepted", "") if state == "won" and random.random() < 0.5 else None
    return Story(client_name, rooms, state, age, tuple(visits), response=response)
