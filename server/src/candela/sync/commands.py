import click

from candela.database import session
from candela.sync.revisions import invalidate_cursors


@click.command("reset-sync")
def reset_sync() -> None:
    """Make every phone sync from the start. Run it after restoring a backup."""
    invalidate_cursors()
    session.commit()
    click.echo("Phones will sync from the start and send what the database lacks.")
