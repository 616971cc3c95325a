from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_queries():
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
