from apiflask import APIBlueprint, EmptySchema

from cesta_clara.api.rate_limits import limiter
from cesta_clara.auth.code_mail import send_code_mail
from cesta_clara.auth.codes import CODE_LIFETIME, consume_code, issue_code
from cesta_clara.auth.guard import get_current_user, public
from cesta_clara.auth.schemas import CodeDelivery, CodeRequest, Session, SessionRequest
from cesta_clara.auth.sessions import create_session, revoke_session
from cesta_clara.database import commit_transaction
from cesta_clara.settings import get_settings

blueprint = APIBlueprint("auth", __name__)


def _get_sign_in_limit() -> str:
    return get_settings().sign_in_ip_limit


@blueprint.post("/auth/codes")
@public
@limiter.limit(_get_sign_in_limit)
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(CodeDelivery, status_code=202)
def request_code(body: CodeRequest) -> CodeDelivery:
    """Mail a sign-in code. The reply is the same for known and unknown addresses."""
    code = issue_code(body.email)
    # Committing first makes concurrent requests count this code against the limits.
    commit_transaction()
    send_code_mail(body.email, code, body.language)
    return CodeDelivery(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@blueprint.post("/auth/sessions")
@public
@limiter.limit(_get_sign_in_limit)
@blueprint.input(SessionRequest, arg_name="body")
@blueprint.output(Session, status_code=201)
def sign_in(body: SessionRequest) -> Session:
    """Exchange a mailed code for a session token."""
    consume_code(body.email, body.code)
    session = create_session(body.email)
    commit_transaction()
    return session


@blueprint.delete("/auth/sessions/current")
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke the request's session."""
    revoke_session(get_current_user())
    commit_transaction()
    return ""
