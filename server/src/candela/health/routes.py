from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import text

from candela.database import session
from candela.schemas import Reply

blueprint = APIBlueprint("health", __name__)


class Health(Reply):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    session.execute(text("SELECT 1"))
    return Health(status="ok")
