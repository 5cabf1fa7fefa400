from rest_framework.request import Request

from apps.common.throttles import FixedWindowThrottle


class ServerDraftThrottle(FixedWindowThrottle):
    """One counter for all clients, because anyone can create more profiles."""

    scope = "server_drafts"

    def get_ident(self, request: Request) -> str:
        return "all"
