"""Rate limits. Each `scope` names an entry of the `RATE_LIMITS` setting."""

import logging
from typing import TYPE_CHECKING

from django.conf import settings
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FixedWindowThrottle(SimpleRateThrottle):
    """Counts requests per `get_ident`, by default the client address. Fails open without Redis.

    The stock throttle rewrites a list of timestamps, which loses concurrent requests.
    """

    scope: str
    num_requests: int
    duration: int

    def get_rate(self) -> str:
        return settings.RATE_LIMITS[self.scope]

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        window_index = int(self.timer() // self.duration)
        return f"throttle:{self.scope}:{self.get_ident(request)}:{window_index}"

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return self._increment_count(self.get_cache_key(request, view)) <= self.num_requests
        except RedisError:
            logger.warning("Redis is unreachable; rate limit %s is not enforced.", self.scope)
            return True

    def wait(self) -> float:
        return self.duration - self.timer() % self.duration

    def _increment_count(self, cache_key: str) -> int:
        try:
            return self.cache.incr(cache_key)
        except ValueError:  # The key is missing for the first request of a window.
            # It outlives the window, so that it cannot expire between these two calls.
            self.cache.add(cache_key, 0, timeout=2 * self.duration)
            return self.cache.incr(cache_key)


class ProfileThrottle(FixedWindowThrottle):
    """Counts per profile, or per client address for a request without a token."""

    def get_ident(self, request: Request) -> str:
        return str(request.user.pk or super().get_ident(request))


class RequestThrottle(ProfileThrottle):
    scope = "requests"


class FeedbackThrottle(ProfileThrottle):
    scope = "feedback"


class FileThrottle(ProfileThrottle):
    """One shared limit for imports and PDFs."""

    scope = "files"


class NewProfileThrottle(FixedWindowThrottle):
    scope = "new_profiles"


class AddressDraftThrottle(FixedWindowThrottle):
    scope = "address_drafts"
