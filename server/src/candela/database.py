"""The engine, the declarative base, and one session per application context."""

import logging
from collections.abc import Callable
from datetime import datetime
from decimal import Decimal
from typing import Any, ClassVar, cast

from flask import Flask, current_app, g
from sqlalchemy import ARRAY, DateTime, Engine, MetaData, Numeric, Text, create_engine, event
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker
from werkzeug.local import LocalProxy

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(16, 2),
    }


_create_session = sessionmaker(expire_on_commit=False)


def init_database(app: Flask, database_url: str) -> None:
    app.extensions["engine"] = create_engine(
        database_url,
        pool_size=10,
        max_overflow=10,
        pool_timeout=10,
        pool_pre_ping=True,
        # Parameters hold password hashes and share tokens, and exceptions are logged.
        hide_parameters=True,
        # No query runs long enough to repay JIT compilation, which missing statistics can trigger.
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )
    app.teardown_appcontext(_close_session)


def get_engine() -> Engine:
    return cast(Engine, current_app.extensions["engine"])


def _get_session() -> Session:
    if "session" not in g:
        g.session = _create_session(bind=get_engine())
    return cast(Session, g.session)


def _close_session(_error: BaseException | None) -> None:
    if "session" in g:
        g.pop("session").close()


session = cast(Session, LocalProxy(_get_session))


def get_transaction_state() -> dict[str, Any]:
    """Return a dictionary that is discarded when the current transaction ends."""
    if not session.in_transaction():
        session.begin()
    return cast(dict[str, Any], session.info.setdefault("transaction_state", {}))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits. It must not use the session."""
    get_transaction_state().setdefault("commit_callbacks", []).append(callback)


@event.listens_for(_create_session, "after_commit")
def _run_commit_callbacks(committed_session: Session) -> None:
    if committed_session.in_nested_transaction():
        return
    for callback in committed_session.info.get("transaction_state", {}).get("commit_callbacks", []):
        try:
            callback()
        except Exception:
            # The transaction is durable, so the request must still report success.
            logger.exception("An after-commit callback failed")


@event.listens_for(_create_session, "after_transaction_end")
def _discard_transaction_state(ended_session: Session, transaction: Any) -> None:
    if transaction.parent is None:
        ended_session.info.pop("transaction_state", None)
