from apiflask import APIBlueprint, EmptySchema

from cesta_clara.auth.guard import get_current_user
from cesta_clara.database import commit_transaction
from cesta_clara.product_links.schemas import ProductLinkKey, ProductLinksRequest
from cesta_clara.product_links.service import remove_link, save_links
from cesta_clara.users.changes import Section, lock_user, record_change

blueprint = APIBlueprint("product_links", __name__)


@blueprint.put("/product-links")
@blueprint.input(ProductLinksRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def put_product_links(body: ProductLinksRequest) -> str:
    """Create or replace links, for the user's past and future receipts from one CNPJ."""
    user_id = get_current_user().id
    lock_user(user_id)
    save_links(user_id, body.cnpj, body.links)
    record_change(user_id, [Section.PURCHASES])
    commit_transaction()
    return ""


@blueprint.delete("/product-links")
@blueprint.input(ProductLinkKey, location="query", arg_name="query")
@blueprint.output(EmptySchema, status_code=204)
def delete_product_link(query: ProductLinkKey) -> str:
    """Remove a link. Its lines show their printed description again."""
    user_id = get_current_user().id
    lock_user(user_id)
    remove_link(user_id, query.cnpj, query.store_code)
    record_change(user_id, [Section.PURCHASES])
    commit_transaction()
    return ""
