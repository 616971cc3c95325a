from sqlalchemy import update

from cesta_clara.common.clock import get_current_time
from cesta_clara.database import db, execute
from cesta_clara.users.models import User


def read_history(phone, **query):
    response = phone.get("/purchases", **{"timeZone": "America/Cuiaba", **query})
    assert response.status_code == 200, response.json
    return response.json


def read_history_totals(phone, **query):
    return [row["total"] for row in read_history(phone, **query)["purchases"]]


def grant_pro(phone, duration):
    with phone.app.app_context():
        expires_at = get_current_time() + duration
        execute(update(User).where(User.id == phone.user_id).values(pro_expires_at=expires_at))
        db.session.commit()
