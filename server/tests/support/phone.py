"""A signed-in client that follows the app's side of the sync protocol."""

import json
from datetime import timedelta
from itertools import count

from cesta_clara.api.application import API_PREFIX
from cesta_clara.auth.sessions import create_session
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction
from tests.support.factories import (
    build_add,
    build_checkout,
    build_list_item,
    build_stock_item,
    build_store,
    create_id,
)


def sign_in_phone(app, email):
    with app.app_context():
        session = create_session(email)
        commit_transaction()
    return Phone(app, session)


def get_rejection_codes(snapshot):
    return [rejection["code"] for rejection in snapshot["rejections"]]


class Phone:
    def __init__(self, app, session):
        self.app = app
        self.token = session.token
        self.user_id = session.user.id
        self.email = session.user.email
        self.device_id = create_id()
        self.clock_offset = timedelta(0)
        self._sequences = count(1)

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        client = self.app.test_client()
        return client.open(API_PREFIX + path, method=method, headers=headers, **options)

    def get(self, path, **query):
        return self.request("GET", path, query_string=query)

    def post(self, path, body=None):
        return self.request("POST", path, data=json.dumps(body), content_type="application/json")

    def delete(self, path, **query):
        return self.request("DELETE", path, query_string=query)

    def get_time(self):
        return get_current_time() + self.clock_offset

    def enqueue(self, *operations):
        """Give `operations` their sequence numbers and edit times, without sending them."""
        return [
            {"sequence": next(self._sequences), "editedAt": self.get_time().isoformat(), **fields}
            for fields in operations
        ]

    def post_batch(self, batch, known_revision=None):
        body = {
            "deviceId": self.device_id,
            "sentAt": self.get_time().isoformat(),
            "knownRevision": known_revision,
            "operations": batch,
        }
        return self.post("/sync", body)

    def send(self, batch, known_revision=None):
        response = self.post_batch(batch, known_revision)
        assert response.status_code == 200, response.json
        return response.json

    def sync(self, *operations):
        """Send `operations` now and return the snapshot."""
        return self.send(self.enqueue(*operations))

    def apply(self, *operations):
        """Like `sync`, for operations that must be accepted."""
        snapshot = self.sync(*operations)
        assert snapshot["rejections"] == []
        return snapshot

    def read_snapshot(self, **query):
        return self.get("/snapshot", deviceId=self.device_id, **query).json

    def read_list_items(self):
        return self.read_snapshot()["list"]["items"]

    def add_item(self, **fields):
        item = build_list_item(**fields)
        self.apply(build_add(item))
        return item

    def read_stock_quantities(self):
        return [item["quantity"] for item in self.read_snapshot()["stock"]]

    def add_stock_item(self, **fields):
        item = build_stock_item(**fields)
        self.apply({"type": "addStockItem", "item": item})
        return item

    def create_store(self, **fields):
        store = build_store(**fields)
        self.apply({"type": "createStore", "store": store})
        return store

    def buy_items(self, *item_fields, store=None, age=timedelta(0)):
        """Finish a purchase `age` ago and return its id. Items cost 1.00 unless they say more."""
        items = [build_list_item(**{"pricePaid": "1.00", **fields}) for fields in item_fields]
        edited_at = (self.get_time() - age).isoformat()
        checkout = build_checkout(store or self.create_store(), items, editedAt=edited_at)
        self.apply(*map(build_add, items), checkout)
        return checkout["purchaseId"]
