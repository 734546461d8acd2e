import os

from alembic import context
from sqlalchemy import NullPool, create_engine

from candela.database import Base
from candela.features import import_feature_modules
from candela.settings import StartupError, normalize_database_url


def is_application_object(name: str | None, type_: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL transport creates for itself."""
    return not (type_ == "table" and name is not None and name.startswith("kombu_"))


def run_migrations() -> None:
    database_url = context.config.attributes.get("database_url") or os.environ.get("DATABASE_URL")
    if not database_url:
        raise StartupError("Set DATABASE_URL to the database to migrate.")
    import_feature_modules("models")
    engine = create_engine(normalize_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            include_name=is_application_object,
            compare_server_default=True,
            autogenerate_plugins=["alembic.autogenerate.*", "alembic.ext.checkconstraint_byname"],
        )
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
