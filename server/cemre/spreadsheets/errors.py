class SpreadsheetError(Exception):
    """The whole file is refused. A `ValueError` from a row parser rejects only that row."""
