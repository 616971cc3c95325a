from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.guard import get_current_user
from cesta_clara.users.pro import is_pro

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def pro_required(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Refuse a user without Pro. Place it directly under the route decorator."""

    @wraps(view)
    def guard_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        if not is_pro(get_current_user().pro_expires_at):
            raise ApiError(ErrorCode.PRO_REQUIRED, "the user's proExpiresAt is null or past")
        return view(*args, **kwargs)

    return guard_view
