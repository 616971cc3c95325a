"""Operator command: `flask --app cesta_clara.wsgi mark-restored`."""

import click
from flask.cli import with_appcontext
from sqlalchemy import func, update

from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction, execute
from cesta_clara.users.changes import Section
from cesta_clara.users.models import User


@click.command("mark-restored")
@with_appcontext
def mark_restored() -> None:
    """Make every phone read all of its data again. Run it after restoring a backup."""
    # Revisions rise by less than one a millisecond, so this exceeds any that a phone has seen.
    epoch_milliseconds = int(get_current_time().timestamp() * 1000)
    revision = func.greatest(User.revision + 1, epoch_milliseconds)
    values = dict.fromkeys(["revision", *(section.value for section in Section)], revision)
    user_count = execute(update(User).values(values)).rowcount
    commit_transaction()
    click.echo(f"Raised the revision of {user_count} users")
