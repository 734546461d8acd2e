import click
from pydantic import ValidationError
from sqlalchemy import select

from candela.auth.passwords import hash_password
from candela.auth.sessions import revoke_user_sessions
from candela.database import session
from candela.errors import ApiError
from candela.team import schemas, service
from candela.team.models import User


def _describe_validation_error(error: ValidationError) -> str:
    # The default message would echo the password.
    return "; ".join(f"--{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())


@click.command("create-admin")
@click.option("--name", prompt=True)
@click.option("--email", prompt=True)
@click.password_option()
def create_admin(name: str, email: str, password: str) -> None:
    """Create an admin account."""
    try:
        user = service.create_user(
            schemas.UserInput(name=name, email=email, role="admin", password=password)
        )
    except ValidationError as error:
        raise click.ClickException(_describe_validation_error(error)) from None
    except ApiError as error:
        raise click.ClickException(error.message) from None
    session.commit()
    click.echo(f"Created the admin {user.email}.")


@click.command("reset-password")
@click.option("--email", prompt=True)
@click.password_option()
def reset_password(email: str, password: str) -> None:
    """Set a user's password and end their sessions, for an admin who is locked out."""
    try:
        schemas.UserChanges(password=password)
    except ValidationError as error:
        raise click.ClickException(_describe_validation_error(error)) from None
    user = session.scalar(select(User).where(User.email == schemas.normalize_email(email)))
    if user is None:
        raise click.ClickException(f"No user has the email {email}.")
    user.password_hash = hash_password(password)
    revoke_user_sessions(user.id)
    session.commit()
    click.echo(f"Reset the password of {user.email}.")
