import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs the type and the stack of an exception without its message.

    Messages can quote user text: PostgreSQL, for example, appends the row that failed.
    """

    def formatException(self, ei: Any) -> str:  # noqa: N802
        lines: list[str] = []
        exception = ei[1]
        while exception:
            exception_type = type(exception)
            lines.append(f"{exception_type.__module__}.{exception_type.__qualname__}\n")
            lines.extend(traceback.format_tb(exception.__traceback__))
            exception = exception.__cause__
        return "".join(lines).rstrip()
