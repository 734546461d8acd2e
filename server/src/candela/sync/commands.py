import click

from candela.database import session
from candela.sync.revisions import start_new_epoch


@click.command("reset-sync")
def reset_sync() -> None:
    """Make every phone sync from the start. Run it after restoring a backup."""
    start_new_epoch()
    session.commit()
    click.echo("Phones will sync from the start and send what the database lacks.")
