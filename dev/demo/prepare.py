"""Creates the database at DATABASE_URL if it is missing, migrates it, and seeds it when empty."""

import argparse
import sys
from pathlib import Path

import psycopg
from sqlalchemy import exists, select

# The database helpers are shared with the server's tests.
sys.path.append(str(Path(__file__).parents[2] / "server"))

from history import seed_history
from seed import seed_demo

from candela.app import create_app
from candela.database import session
from candela.settings import StartupError, load_settings
from candela.team.models import User
from tests.support.databases import create_database_if_missing, drop_database, migrate_database


def prepare_database() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--empty", action="store_true", help="skip the demo data")
    parser.add_argument("--no-history", action="store_true", help="skip the demo quotations")
    parser.add_argument("--recreate", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    settings = load_settings()
    try:
        if arguments.recreate:
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except psycopg.Error as error:
        reason = str(error).partition("\n")[0]
        raise StartupError(
            f"Cannot use PostgreSQL: start it or correct DATABASE_URL ({reason})."
        ) from None
    migrate_database(settings.database_url)

    with create_app(settings).app_context():
        if arguments.empty or session.scalar(select(exists(User))):
            return
        seed_demo()
        if not arguments.no_history:
            seed_history()
        session.commit()
        print("Seeded the demo data.")


if __name__ == "__main__":
    prepare_database()
