from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction
from cesta_clara.subscriptions.service import set_pro_grant


def read_history(phone, **query):
    response = phone.get("/purchases", **{"timeZone": "America/Cuiaba", **query})
    assert response.status_code == 200, response.json
    return response.json


def read_history_totals(phone, **query):
    return [row["total"] for row in read_history(phone, **query)["purchases"]]


def grant_pro(phone, duration):
    with phone.app.app_context():
        expires_at = get_current_time() + duration
        set_pro_grant(phone.user_id, expires_at)
        commit_transaction()
