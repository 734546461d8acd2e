from sqlalchemy import inspect, text

from candela.database import session
from candela.jobs.periodic import run_periodically


@run_periodically(seconds=3600)
def prune_broker_messages() -> None:
    """Delete consumed messages, which the PostgreSQL transport keeps forever."""
    if inspect(session.connection()).has_table("kombu_message"):
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
