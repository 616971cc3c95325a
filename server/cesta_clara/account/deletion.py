from uuid import UUID

from sqlalchemy import delete

from cesta_clara.auth.codes import discard_codes
from cesta_clara.auth.sessions import revoke_all_sessions
from cesta_clara.database import execute
from cesta_clara.live.publisher import announce_change
from cesta_clara.users.changes import lock_user
from cesta_clara.users.models import User
from cesta_clara.users.queries import read_email


def delete_account(user_id: UUID) -> None:
    """Delete the user and, by cascade, every row that they own. Reference prices stay."""
    # Sign-in locks the address and then the user, so the same order avoids a deadlock.
    discard_codes(read_email(user_id))
    revision = lock_user(user_id)
    # The other phones then read the snapshot, which answers `account_deleted`.
    announce_change(user_id, revision + 1)
    revoke_all_sessions(user_id)
    execute(delete(User).where(User.id == user_id))
