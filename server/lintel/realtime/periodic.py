import asyncio
import logging
from collections.abc import Awaitable, Callable

logger = logging.getLogger(__name__)


async def run_periodically(
    callback: Callable[[], Awaitable[None]], interval_seconds: float
) -> None:
    """Await `callback` after each `interval_seconds` until cancelled. An exception is logged."""
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await callback()
        except Exception:
            logger.exception("Periodic callback %s failed.", callback.__qualname__)
