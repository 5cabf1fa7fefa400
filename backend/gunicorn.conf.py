"""Gunicorn reads this file from the working directory, and PORT and WEB_CONCURRENCY itself."""

wsgi_app = "config.wsgi"

# A request for a draft occupies a thread while it waits. DRAFT_MAX_WAITING_REQUESTS is lower.
worker_class = "gthread"
threads = 32
# A draft in flight can finish before a restart.
graceful_timeout = 65
# Longer than the idle timeout of the proxy's connections, so that the proxy closes them first.
keepalive = 75
control_socket_disable = True

# Method, path, status, bytes and milliseconds: no client address, query string or header.
accesslog = "-"
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(B)s %(M)sms"
