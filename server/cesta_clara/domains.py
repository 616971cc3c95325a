"""The domain packages. Each one's `models`, `routes` and `tasks` modules register from here."""

from importlib import import_module
from importlib.util import find_spec
from types import ModuleType
from typing import Literal

DOMAIN_NAMES = (
    "account",
    "auth",
    "cleanup",
    "comparison",
    "history",
    "lists",
    "price_history",
    "product_links",
    "purchases",
    "receipts",
    "reference_prices",
    "stock",
    "stores",
    "subscriptions",
    "suggestions",
    "summary",
    "sync",
    "users",
)


def import_domain_modules(module_name: Literal["models", "routes", "tasks"]) -> list[ModuleType]:
    """Import `module_name` from each domain package that has it."""
    paths = [f"cesta_clara.{domain_name}.{module_name}" for domain_name in DOMAIN_NAMES]
    return [import_module(path) for path in paths if find_spec(path)]
