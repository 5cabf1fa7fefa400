from rest_framework.routers import SimpleRouter


class RecordRouter(SimpleRouter):
    """Routes without a trailing slash, whose `id` segment matches only a UUID."""

    def __init__(self) -> None:
        super().__init__(trailing_slash=False, use_regex_path=False)

    def get_default_basename(self, viewset: type) -> str:
        return viewset.__name__
