"""The application factory."""

from apiflask import APIFlask
from werkzeug.middleware.proxy_fix import ProxyFix

from cesta_clara.api.application import create_api
from cesta_clara.api.rate_limits import init_rate_limits
from cesta_clara.auth.guard import init_authentication
from cesta_clara.database import init_database
from cesta_clara.domains import import_domain_modules
from cesta_clara.jobs import init_celery
from cesta_clara.live.publisher import init_publisher
from cesta_clara.monitoring.health import health_blueprint
from cesta_clara.monitoring.request_log import init_request_log
from cesta_clara.settings import Settings
from cesta_clara.subscriptions.commands import pro_commands
from cesta_clara.subscriptions.verifier import SubscriptionVerifier
from cesta_clara.users.commands import mark_restored


def create_app(settings: Settings, subscription_verifier: SubscriptionVerifier) -> APIFlask:
    app = create_api()
    app.extensions["settings"] = settings
    app.extensions["subscription_verifier"] = subscription_verifier
    app.cli.add_command(pro_commands)
    app.cli.add_command(mark_restored)
    if settings.proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count, x_proto=0)

    import_domain_modules("models")
    app.register_blueprint(health_blueprint)
    init_request_log(app)
    init_database(app, settings.database_url)
    init_rate_limits(app, settings)
    init_authentication(app, settings)
    init_celery(app, settings)
    init_publisher(app, settings)
    return app
