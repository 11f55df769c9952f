/* global imports, ARGV */
// Run by gjs: prints the page ARGV[0] to the PDF ARGV[1] on A4, as an iPhone's WebKit does.
Object.assign(imports.gi.versions, { Gtk: '3.0', WebKit2: '4.1' });
const { Gtk, WebKit2 } = imports.gi;

Gtk.init(null);
const view = new WebKit2.WebView();
const window = new Gtk.OffscreenWindow({ child: view });
const printing = WebKit2.PrintOperation.new(view);

const settings = new Gtk.PrintSettings();
settings.set_printer('Print to File');
settings.set('output-file-format', 'pdf');
settings.set('output-uri', `file://${ARGV[1]}`);
printing.set_print_settings(settings);

const paper = new Gtk.PageSetup();
paper.set_paper_size(Gtk.PaperSize.new('iso_a4'));
for (const side of ['top', 'right', 'bottom', 'left']) paper[`set_${side}_margin`](15, Gtk.Unit.MM);
printing.set_page_setup(paper);

printing.connect('finished', () => Gtk.main_quit());
view.connect('load-changed', (_view, event) => event === WebKit2.LoadEvent.FINISHED && printing.print());
window.show_all();
view.load_uri(`file://${ARGV[0]}`);
Gtk.main();
