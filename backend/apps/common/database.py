from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction


@contextmanager
def read_snapshot() -> Iterator[None]:
    """Make every query in the block read the same database snapshot.

    Inside an open transaction, the isolation level of that transaction applies.
    """
    is_outermost = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost:
            with connection.cursor() as cursor:
                cursor.execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
        yield


def release_connection() -> None:
    """Return the connection to the pool before slow work, unless a transaction is open."""
    if not connection.in_atomic_block:
        connection.close()
