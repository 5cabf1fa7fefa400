FROM python:3.12-slim AS dependencies
RUN pip install --no-cache-dir "poetry>=2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.12-slim
# MALLOC_ARENA_MAX keeps each of gunicorn's threads from retaining a heap of its own.
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1 MALLOC_ARENA_MAX=2 PORT=8000
WORKDIR /app
COPY --from=dependencies /app/.venv .venv
COPY manage.py gunicorn.conf.py ./
COPY config config
COPY apps apps
RUN useradd --create-home plotlantern
USER plotlantern
EXPOSE 8000
CMD ["gunicorn"]
