"""Vector artwork in the manner of the app's covers and faction shields."""

from random import Random

from reportlab.lib.colors import Color, white
from reportlab.pdfgen.canvas import Canvas

from apps.pdf.typesetting import styles
from apps.pdf.typesetting.styles import set_lightness
from apps.pdf.typesetting.text import Box, draw_fitted_text

CORNER_RADIUS = 10
STAR_COUNT = 70


def clip_to_rounded_rectangle(canvas: Canvas, width: float, height: float) -> None:
    path = canvas.beginPath()
    path.roundRect(0, 0, width, height, CORNER_RADIUS)
    canvas.clipPath(path, stroke=0)


def draw_rule(canvas: Canvas, left: float, right: float, y: float) -> None:
    canvas.setStrokeColor(styles.RULE_COLOUR)
    canvas.setLineWidth(0.5)
    canvas.line(left, y, right, y)


def draw_polygon(canvas: Canvas, points: list[tuple[float, float]]) -> None:
    path = canvas.beginPath()
    path.moveTo(*points[0])
    for point in points[1:]:
        path.lineTo(*point)
    path.close()
    canvas.drawPath(path, stroke=0, fill=1)


def draw_diamond(canvas: Canvas, x: float, y: float, radius: float) -> None:
    draw_polygon(canvas, [(x - radius, y), (x, y + radius), (x + radius, y), (x, y - radius)])


def draw_ridge(canvas: Canvas, width: float, height: float, random: Random) -> None:
    """Draw mountains that rise from half of height on the left to height on the right."""
    segment_count = random.randint(9, 14)
    points = [(width, 0.0), (0.0, 0.0), (0.0, height * 0.4)]
    for index in range(1, segment_count):
        position = (index + random.uniform(-0.3, 0.3)) / segment_count
        elevation = random.uniform(0.85, 1) if index % 2 else random.uniform(0.62, 0.78)
        points.append((width * position, height * elevation * (1 + position) / 2))
    draw_polygon(canvas, [*points, (width, height * 0.75)])


def draw_day_landscape(
    canvas: Canvas, width: float, height: float, colour: Color, seed: str
) -> None:
    """Draw a landscape that is pale enough for dark text and uses little ink."""
    random = Random(seed)
    canvas.setFillColor(set_lightness(colour, 0.955))
    canvas.rect(0, 0, width, height, stroke=0, fill=1)
    for height_ratio, lightness in ((0.52, 0.9), (0.34, 0.83), (0.17, 0.72)):
        canvas.setFillColor(set_lightness(colour, lightness))
        draw_ridge(canvas, width, height * height_ratio, random)


def draw_night_landscape(
    canvas: Canvas, width: float, height: float, colour: Color, seed: str
) -> None:
    random = Random(seed)
    sky_colours = (set_lightness(colour, 0.5), set_lightness(colour, 0.16))
    canvas.linearGradient(0, height * 0.35, 0, height, sky_colours)
    canvas.setFillColor(styles.MOON_COLOUR)
    for _ in range(STAR_COUNT):
        star_x, star_y = width * random.random(), height * random.uniform(0.55, 1)
        canvas.circle(star_x, star_y, random.uniform(0.3, 0.9), stroke=0, fill=1)
    moon_x = width * random.uniform(0.25, 0.7)
    for radius, opacity in ((82, 0.07), (60, 0.12), (40, 1)):
        canvas.setFillColor(styles.MOON_COLOUR, alpha=opacity)
        canvas.circle(moon_x, height * 0.69, radius, stroke=0, fill=1)
    for height_ratio, lightness in ((0.74, 0.26), (0.6, 0.18), (0.45, 0.11)):
        canvas.setFillColor(set_lightness(colour, lightness))
        draw_ridge(canvas, width, height * height_ratio, random)


def draw_shield(canvas: Canvas, box: Box, colour: Color, faction_name: str) -> None:
    """Draw a shield with the initial of faction_name. The outline uses a 40 by 48 grid."""
    canvas.saveState()
    canvas.translate(box.left, box.bottom)
    canvas.scale(box.width / 40, box.height / 48)
    path = canvas.beginPath()
    path.moveTo(20, 48)
    path.curveTo(26, 44, 33, 42, 40, 41)
    path.curveTo(41, 20, 35, 8, 20, 0)
    path.curveTo(5, 8, -1, 20, 0, 41)
    path.curveTo(7, 42, 14, 44, 20, 48)
    path.close()
    canvas.setFillColor(set_lightness(colour, 0.34))
    canvas.setStrokeColor(white)
    canvas.setLineWidth(1.5)
    canvas.drawPath(path, stroke=1, fill=1)
    initial = next(filter(str.isalnum, faction_name), "")
    initial_style = styles.CENTERED_TITLE.clone("initial", textColor=white)
    draw_fitted_text(canvas, initial.upper(), initial_style, Box(5, 14, 30, 26))
    canvas.restoreState()
