from sqlalchemy import event


def count_queries(engine, send_request):
    """Return the number of statements that a successful `send_request()` executes."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        send_request().raise_for_status()
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)
