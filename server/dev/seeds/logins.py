"""The test logins of the app's dev menu."""

from typing import get_args

from cesta_clara.database import commit_transaction
from dev.seeds.accounts import create_account, find_user_id
from dev.seeds.neighbors import seed_neighbors
from dev.seeds.presets import Preset


def seed_test_logins() -> None:
    """Create the logins that do not exist, and leave the others as the developer left them."""
    for preset in get_args(Preset):
        email = f"{preset}@example.com"
        if find_user_id(email) is None:
            create_account(email, preset)
    seed_neighbors()
    commit_transaction()
