"""Fixtures for tests on a real PostgreSQL database, created once per run and emptied per test."""

import contextvars
import os

import psycopg
import pytest
from sqlalchemy import insert, select

from candela.app import create_app
from candela.company.models import Company
from candela.database import Base, session
from candela.jobs.runner import job_handlers, run_job
from candela.rate_limits import limiter
from candela.settings import Settings
from tests.builders import create_access_token, create_user
from tests.support.clients import EventRecorder, IsolatedClient
from tests.support.databases import create_scratch_database
from tests.support.processes import SECRET_KEY, build_environment


@pytest.fixture(scope="session")
def database_url():
    with create_scratch_database() as url:
        yield url


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def create_test_app(database_url, media_directory):
    """Return a factory of applications on the test database, with other settings."""
    apps = []

    def create_configured_app(**overrides):
        values = {
            "database_url": database_url,
            "secret_key": SECRET_KEY,
            "public_url": "https://quotes.example.com",
            "media_directory": media_directory,
            **overrides,
        }
        with pytest.MonkeyPatch.context() as patch:
            for name in list(os.environ):
                if name.lower() in Settings.model_fields:
                    patch.delenv(name)
            app = create_app(Settings(**values))
        app.test_client_class = IsolatedClient
        # Tests run jobs with `run_jobs`, so the messages that trigger them stay in memory.
        app.extensions["celery"].conf.broker_url = "memory://"
        apps.append(app)
        return app

    yield create_configured_app
    for app in apps:
        app.extensions["engine"].dispose()


@pytest.fixture(scope="session")
def default_app(create_test_app):
    return create_test_app()


@pytest.fixture
def app(default_app):
    """The application under test. Override it with `create_test_app` to change settings."""
    return default_app


@pytest.fixture(autouse=True)
def app_context(request):
    """Push an application context and empty the database, for tests that use the application."""
    if "app" not in request.fixturenames:
        yield
        return
    with request.getfixturevalue("app").app_context():
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
        session.execute(insert(Company))
        session.commit()
        limiter.reset()
        yield


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """Return a function that gives a client signed in as a user."""

    def create_signed_in_client(user):
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_access_token(user)}"
        return client

    return create_signed_in_client


@pytest.fixture
def member(app):
    return create_user(name="Showroom Member")


@pytest.fixture
def admin(app):
    return create_user(name="Demo Admin", role="admin")


@pytest.fixture
def member_client(sign_in, member):
    return sign_in(member)


@pytest.fixture
def admin_client(sign_in, admin):
    return sign_in(admin)


@pytest.fixture
def run_jobs(app):
    """Return a function that gives each queued job one attempt, as the worker would."""

    def run_in_app_context(model_name, job_id):
        with app.app_context():
            run_job(model_name, job_id)

    def run_queued_jobs():
        for name, handler in job_handlers.items():
            model = handler.model
            job_ids = session.scalars(select(model.id).where(model.job_state == "queued")).all()
            session.commit()
            for job_id in job_ids:
                contextvars.Context().run(run_in_app_context, name, job_id)
        session.expire_all()

    return run_queued_jobs


@pytest.fixture
def events(app, database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield EventRecorder(connection)


@pytest.fixture
def server_environment(app, database_url, media_directory):
    """The environment of a web or worker process on the test database."""
    return build_environment(database_url, media_directory)
