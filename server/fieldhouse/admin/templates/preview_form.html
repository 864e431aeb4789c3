{% extends "form.html" %}

{% block submit_buttons %}
<button class="button {{ 'secondary' if plan is defined else 'primary' }}" formaction="#preview">{{ "Update preview" if plan is defined else "Preview" }}</button>
{% endblock %}

{% block after_buttons %}
{% if plan is defined %}
<section id="preview" class="preview" aria-label="Preview">
  {% if is_outdated %}{{ ui.notice("Something changed since your last preview, so nothing was saved. Check this one and confirm again.", "warning") }}{% endif %}
  {% block preview %}{% endblock %}
  <div class="buttons">
    <button class="button primary {{ 'destructive' if page.is_destructive else '' }}" name="preview_digest" value="{{ preview_digest }}">{{ page.submit_label or page.label }}</button>
  </div>
</section>
{% endif %}
{% endblock %}
