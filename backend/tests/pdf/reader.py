from io import BytesIO

from pypdf import PdfReader


class PrintedDocument(PdfReader):
    @property
    def page_texts(self):
        """The text of each page, with every run of whitespace reduced to one space."""
        return [" ".join(page.extract_text().split()) for page in self.pages]

    @property
    def text(self):
        return " ".join(self.page_texts)

    def get_fonts_by_text(self):
        """Return the font name of each run of text on the first page."""
        fonts_by_text = {}

        def record_font(text, _user_matrix, _text_matrix, font, _font_size):
            if text.strip():
                fonts_by_text[text.strip()] = font["/BaseFont"].split("+")[-1]

        self.pages[0].extract_text(visitor_text=record_font)
        return fonts_by_text

    def get_drawing_commands(self):
        return [page.get_contents().get_data() for page in self.pages]


def read_pdf(response):
    assert response.status_code == 200, response.content
    return PrintedDocument(BytesIO(response.content))
