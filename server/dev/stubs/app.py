"""Every HTTP stub, on one origin."""

from flask import Flask
from flask_cors import CORS

from dev.stubs import open_food_facts, sample_page, tax_portal
from dev.stubs.mailbox import Mailbox, create_mailbox_blueprint


def create_stub_app(mailbox: Mailbox) -> Flask:
    app = Flask(__name__)
    CORS(app, expose_headers=["Retry-After"])
    app.register_blueprint(open_food_facts.blueprint)
    app.register_blueprint(tax_portal.blueprint)
    app.register_blueprint(sample_page.blueprint)
    app.register_blueprint(create_mailbox_blueprint(mailbox))
    return app
