"""Operator commands: `flask --app cesta_clara.wsgi pro grant|revoke`."""

from datetime import UTC, datetime
from uuid import UUID

import click
from flask.cli import AppGroup
from sqlalchemy import select

from cesta_clara.database import commit_transaction, execute
from cesta_clara.subscriptions.service import set_pro_grant
from cesta_clara.users.models import User
from cesta_clara.users.pro import is_pro

pro_commands = AppGroup("pro", help="Grant or revoke Pro without a subscription.")


@pro_commands.command("grant")
@click.argument("email")
@click.argument("until", type=click.DateTime(["%Y-%m-%d"]), metavar="YYYY-MM-DD")
def grant_pro(email: str, until: datetime) -> None:
    """Give the user Pro until the end of a day (UTC)."""
    expires_at = until.replace(hour=23, minute=59, second=59, tzinfo=UTC)
    if not is_pro(expires_at):
        raise click.BadParameter(f"{until:%Y-%m-%d} is in the past")
    set_pro_grant(_find_user_id(email), expires_at)
    commit_transaction()
    click.echo(f"Granted Pro until {expires_at.isoformat()}")


@pro_commands.command("revoke")
@click.argument("email")
def revoke_pro(email: str) -> None:
    """Remove the user's grant. A subscription stays in effect."""
    set_pro_grant(_find_user_id(email), None)
    commit_transaction()
    click.echo("Removed the grant")


def _find_user_id(email: str) -> UUID:
    user_id: UUID | None = execute(select(User.id).filter_by(email=email.strip().lower())).scalar()
    if user_id is None:
        raise click.BadParameter(f"no user has the address {email}")
    return user_id
