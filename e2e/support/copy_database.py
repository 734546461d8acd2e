"""Backs up or restores the database at DATABASE_URL through a copy on the same cluster."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def copy_database(action: str, database_url: str) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    names = {
        "database": sql.Identifier(database_name),
        "backup": sql.Identifier(f"{database_name}_backup"),
        "name": sql.Literal(database_name),
    }
    statements = {
        # A template must have no connections; the server reconnects afterwards.
        "backup": [
            "DROP DATABASE IF EXISTS {backup}",
            "ALTER DATABASE {database} ALLOW_CONNECTIONS false",
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = {name}",
            "CREATE DATABASE {backup} TEMPLATE {database}",
            "ALTER DATABASE {database} ALLOW_CONNECTIONS true",
        ],
        "restore": [
            "DROP DATABASE {database} WITH (FORCE)",
            "ALTER DATABASE {backup} RENAME TO {database}",
        ],
    }
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        for statement in statements[action]:
            connection.execute(sql.SQL(statement).format(**names))


if __name__ == "__main__":
    copy_database(sys.argv[1], os.environ["DATABASE_URL"])
