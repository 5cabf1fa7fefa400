"""A loopback chat-completions server that records requests and sends a prepared response."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from types import SimpleNamespace


class ModelServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.requests = []
        self.is_responsive = True
        self.set_completion("{}")

    def set_response(self, status, body):
        self.status = status
        self.body = body.encode()

    def set_completion(self, content, finish_reason="stop"):
        message = {"role": "assistant", "content": content}
        choice = {"index": 0, "message": message, "finish_reason": finish_reason}
        self.set_response(200, json.dumps({"object": "chat.completion", "choices": [choice]}))


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append(
            SimpleNamespace(path=self.path, headers=self.headers, body=body)
        )
        if not self.server.is_responsive:
            self.rfile.read()  # Blocks until the client disconnects.
            return
        self.send_response(self.server.status)
        self.end_headers()
        self.wfile.write(self.server.body)
