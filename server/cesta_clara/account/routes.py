from apiflask import APIBlueprint, EmptySchema

from cesta_clara.account.deletion import delete_account
from cesta_clara.account.export import export_account
from cesta_clara.account.schemas import AccountExport
from cesta_clara.auth.guard import get_current_user
from cesta_clara.database import commit_transaction

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account/export")
@blueprint.output(AccountExport)
def get_account_export() -> AccountExport:
    """Read everything that the server holds on the user."""
    return export_account(get_current_user().id)


@blueprint.delete("/account")
@blueprint.output(EmptySchema, status_code=204)
def delete_own_account() -> str:
    """Delete the user and all of their data. A repeated request answers `account_deleted`."""
    delete_account(get_current_user().id)
    commit_transaction()
    return ""
