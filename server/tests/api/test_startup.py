import re
import subprocess
import sys
from pathlib import Path

import pytest
from alembic import command

from candela.settings import Settings, StartupError, load_settings
from tests.support.databases import SERVER_DIRECTORY, create_scratch_database, get_alembic_config
from tests.support.processes import SECRET_KEY, find_free_port


@pytest.fixture
def valid_environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://candela:database-password@localhost/candela")
    monkeypatch.setenv("SECRET_KEY", SECRET_KEY)
    monkeypatch.setenv("PUBLIC_URL", "https://quotes.example.com/")


def test_urls_are_normalized(valid_environment):
    settings = load_settings()

    assert settings.public_url == "https://quotes.example.com"
    assert settings.database_url.startswith("postgresql://")


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("DATABASE_URL", "sqlite:///candela.db", "DATABASE_URL"),
        ("SECRET_KEY", "", "SECRET_KEY"),
        ("SECRET_KEY", "short", "SECRET_KEY"),
        ("PUBLIC_URL", "quotes.example.com", "PUBLIC_URL"),
        ("SCAN_MODEL_PATH", "missing.onnx", "SCAN_MODEL_PATH"),
        ("MAIL_PORT", "smtp", "MAIL_PORT"),
        ("MAIL_SERVER", "127.0.0.1", "MAIL_DEFAULT_SENDER"),
        ("S3_BUCKET", "candela", "S3_ACCESS_KEY_ID"),
    ],
)
def test_bad_setting_is_named_in_one_line_without_secrets(
    valid_environment, monkeypatch, name, value, expected_name
):
    monkeypatch.setenv(name, value)

    with pytest.raises(StartupError, match=expected_name) as error:
        load_settings()

    assert not re.search(f"\n|{SECRET_KEY}|database-password", str(error.value))


@pytest.mark.parametrize(
    ("name", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
def test_unreachable_service_is_named_in_one_line(create_test_app, name, scheme):
    url = f"{scheme}://candela:service-password@127.0.0.1:{find_free_port()}/0"

    with pytest.raises(StartupError, match=name.upper()) as error:
        create_test_app(**{name: url})

    assert not re.search("\n|service-password", str(error.value))


def test_unmigrated_database_stops_gunicorn_with_one_line(server_environment):
    with create_scratch_database(migrate=False) as database_url:
        result = subprocess.run(
            [sys.executable, "-m", "gunicorn", "--check-config"],
            cwd=SERVER_DIRECTORY,
            env={**server_environment, "DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    [line] = result.stderr.splitlines()
    assert (result.returncode, "alembic upgrade heads" in line) == (1, True)


def test_example_environment_lists_every_setting():
    example = (Path(__file__).parents[3] / ".env.example").read_text(encoding="utf-8")

    listed_names = set(re.findall(r"^(\w+)=", example, re.MULTILINE))

    assert {name.upper() for name in Settings.model_fields} <= listed_names


def test_start_up_imports_no_heavy_library(server_environment):
    script = (
        "import sys; from candela.app import create_app; create_app(); "
        "print(sorted({'av', 'boto3', 'cv2', 'onnxruntime'} & set(sys.modules)))"
    )

    output = subprocess.check_output([sys.executable, "-c", script], env=server_environment)

    assert output.strip() == b"[]"


def test_migrations_match_the_models_and_can_be_reversed():
    with create_scratch_database() as database_url:
        config = get_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "heads")

        command.check(config)
