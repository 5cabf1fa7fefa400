from django.urls import include, path

urlpatterns = [
    path("", include("apps.common.urls")),
    path("", include("apps.profiles.urls")),
    path("", include("apps.library.urls")),
    path("", include("apps.campaigns.urls")),
    path("", include("apps.scenarios.urls")),
    path("", include("apps.links.urls")),
    path("", include("apps.sync.urls")),
    path("", include("apps.trash.urls")),
    path("", include("apps.exports.urls")),
    path("", include("apps.feedback.urls")),
    path("", include("apps.imports.urls")),
    path("", include("apps.pdf.urls")),
    path("", include("apps.ai_drafts.urls")),
]

handler400 = "apps.common.views.render_bad_request"
handler404 = "apps.common.views.render_not_found"
handler500 = "apps.common.views.render_server_error"
