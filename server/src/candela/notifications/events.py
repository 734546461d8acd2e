"""Publishes socket events through `pg_notify`, which delivers them when the transaction commits."""

import json
from typing import Any
from uuid import UUID

from sqlalchemy import text

from candela.database import get_transaction_state, session

CHANNEL = "candela_events"

_NOTIFY = text(f"SELECT pg_notify('{CHANNEL}', :message)").execution_options(autoflush=False)


def publish_event(
    name: str, payload: dict[str, Any] | None = None, user_id: UUID | None = None
) -> None:
    """Emit `name` to the sockets of `user_id`, or to all. PostgreSQL limits it to 8,000 bytes."""
    _notify({"name": name, "payload": payload, "userId": user_id})


def publish_revocation(session_id: UUID) -> None:
    """Disconnect the sockets of `session_id`, in whichever process holds them."""
    _notify({"revokedSessionId": session_id})


def _notify(message: dict[str, Any]) -> None:
    encoded = json.dumps(message, default=str, ensure_ascii=False)
    published = get_transaction_state().setdefault("published_messages", set())
    if encoded not in published:
        published.add(encoded)
        session.execute(_NOTIFY, {"message": encoded})
