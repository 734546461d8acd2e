"""Backs up and restores the database with the commands that docs/deployment.md gives."""

import shutil
import subprocess

import pytest

from candela.database import session
from tests.builders import build_quotation_body, build_timestamp, create_product

pytestmark = pytest.mark.skipif(not shutil.which("pg_dump"), reason="pg_dump is not on PATH")


@pytest.fixture
def take_backup(app, database_url, tmp_path):
    """Return a function that dumps the database and returns a function that restores it."""
    path = tmp_path / "candela.dump"

    def restore_database():
        session.close()
        options = ["--clean", "--if-exists", "--no-owner", "--single-transaction"]
        subprocess.run(["pg_restore", *options, "--dbname", database_url, path], check=True)
        app.extensions["engine"].dispose()

    def dump_database():
        subprocess.run(["pg_dump", "--format=custom", "--file", path, database_url], check=True)
        return restore_database

    return dump_database


def test_newer_quotations_return_after_a_restore(put, member_client, take_backup):
    edited = put(build_quotation_body(terms="Before", updatedAt=build_timestamp(-60)))
    restore_database = take_backup()
    edited = put({**edited, "terms": "After", "updatedAt": build_timestamp()})
    created = put(build_quotation_body(terms="New"))
    cursor = member_client.get("/sync").json["cursor"]
    restore_database()

    page = member_client.get("/sync", query_string={"since": cursor}).json
    resent = [put(edited), put(created)]

    assert (page["reset"], [row["terms"] for row in page["quotations"]]) == (True, ["Before"])
    assert [(row["terms"], row["number"], row["conflict"]) for row in resent] == [
        ("After", edited["number"], None),
        ("New", created["number"], None),
    ]


def test_restore_is_detected_after_new_writes_reuse_the_revisions(member_client, take_backup):
    restore_database = take_backup()
    create_product()
    cursor = member_client.get("/sync").json["cursor"]
    restore_database()
    for _ in range(3):
        create_product()

    page = member_client.get("/sync", query_string={"since": cursor}).json

    assert (page["reset"], len(page["products"])) == (True, 3)
