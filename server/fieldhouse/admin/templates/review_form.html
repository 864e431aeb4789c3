{# For a page whose `submit` calls `require_review`. #}
{% extends "form.html" %}

{% block summary %}
{% if review is defined %}
<input type="hidden" name="review_digest" value="{{ review.digest }}">
{% call ui.section("Check and confirm") %}
  <div class="stack">
    {% for warning in review.warnings %}{{ ui.notice(warning.text, "warning", warning.link) }}{% endfor %}
    {{ ui.detail_list(review.details) }}
    <div class="buttons"><button class="button primary">{{ page.submit_label or page.label }}</button></div>
    <p class="hint">Nothing is saved yet. You can still change the fields below.</p>
  </div>
{% endcall %}
{% endif %}
{% endblock %}

{% block submit_buttons %}
<button class="button primary">{{ (page.submit_label or page.label) if review is defined else "Review" }}</button>
{% endblock %}
