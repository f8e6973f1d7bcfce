// The words that saved contacts are made of, in small letters and without accents.
const words = (...lists) => new Set(lists.join(" ").split(" "));

/** Before a title, these say whom she works for: "Secretária Dr Paulo". */
export const STAFF = words(
    "secretaria cuidadora empregada funcionaria funcionario atendente estagiaria faxineira diarista recepcionista motorista",
);

const ROLES = words(
    "amiga amigo amg miga vizinha vizinho prima primo colega comadre compadre conhecida conhecido aluna aluno",
    "medica medico nutri fisio personal advogada advogado contadora contador vendedora vendedor revendedora",
    "fornecedora fornecedor entregador corretora corretor diretora coordenadora sindica sindico",
    "gerente balconista caixa motoboy padeiro zeladora zelador policial",
    "arquiteta veterinaria farmaceutica bancaria promotora consultora representante garconete",
    ...STAFF,
);

/** "Cliente", whole or with letters left out: "Cli", "Clte". "Clê" is a nickname. */
export const CLIENT = /^cl(?!e$)i?e?n?(?:t[ae]?|e)?s?$/;

/** Filing words, services and roles. Her own name may follow: "Cliente Fernanda", "Unha gel Carla". */
export const LABELS = words(
    "cte freguesa fregues nova novo antiga antigo vip fixa fixo mensal mensalista",
    "semanal quinzenal pacote promo promocao encaixe avulsa domicilio agenda agendamento horario orcamento modelo noiva",
    "unha unhas nail nails manicure pedicure mani pedi pe pes mao maos gel fibra vidro acrilico acrigel porcelana postica",
    "alongamento manutencao esmaltacao esmalte blindagem banho spa cuticula francesinha decorada designer design",
    "cabelo escova corte barba cilios lash sobrancelha sobrancelhas henna depilacao progressiva luzes mechas tintura",
    "maquiagem make massagem estetica buco contato numero num tel telefone fone cel celular zap wpp whats whatsapp",
    "insta instagram face facebook tiktok pix segunda terca quarta quinta sexta sabado domingo feira manha tarde noite",
    "fevereiro abril maio junho julho agosto setembro outubro novembro dezembro natal reveillon formatura casamento",
    "seg ter qua qui sex sab dom tim vivo claro oi possivel futura",
    ...ROLES,
);

/** Trades that no list could exhaust: "dentista", "faxineira", "psicóloga". */
export const TRADE = /^(?!evangelista$).{4,}(?:ista|eir[ao]|log[ao]|euta|iatra)$/;

/** Where she is known from: "Joana da academia". */
export const PLACES = words(
    "salao studio estudio espaco atelie loja lojinha mercado mercadinho supermercado padaria",
    "farmacia drogaria academia escola colegio creche faculdade igreja clinica consultorio hospital posto banco",
    "restaurante lanchonete acougue bar hotel shopping distribuidora cosmeticos empresa escritorio pet",
    "oficina otica loterica prefeitura correios uber taxi ifood delivery entrega gas agua suporte grupo equipe",
    "casa trabalho servico condominio predio portaria apto apt ap apartamento bloco rua av avenida bairro vila centro",
);

/** Shops that no list could exhaust: "pastelaria", "sorveteria". Read with its accents, since Apolinária is a name. */
export const SHOP = /^.{4,}(?:[^m]a|te)ria$/;

/** The commonest, and those that follow "da" or "do". */
export const SURNAMES = words(
    "silva santos souza sousa lima costa gomes rodrigues alves ribeiro carvalho almeida",
    "cruz cunha rocha mota motta mata fonseca silveira nascimento prado amaral vale valle couto espirito",
);

/** The endings of adjectives and of towns, which few women's names share: "Sumida", "Exigente", "Osasco". */
export const DESCRIPTION = /^.{3,}(?:[aei]nte|vel|ense|[aiu]da|osa|[^a]o|[au]ba|landia|polis)$/;

/** After one of these, a name is a relative's, a shop's or a street's: "Mãe Ju", "Padaria São José". */
export const NOT_HERS = words(
    "mae mamae mainha pai papai filha filho filhas filhos esposa esposo marido mulher namorada namorado ex neta avo",
    "bisavo sogra sogro genro cunhada cunhado sobrinha sobrinho enteada enteado madrasta padrasto afilhada afilhado",
    "irmas amigas parente familia companheira parceira socia socio chefe patroa patrao baba inquilina paciente",
    "indicacao indicada indicado indic ind indicou recomendacao recomendada ref via",
    "moca moco menina menino garota garoto rapaz homem pessoa senhorinha velhinha idosa crianca gringa gravida gestante",
    "loira loiro ruiva ruivo morena moreno japa japonesa alta baixa baixinha magra magrinha gorda gordinha tatuada",
    "chata chato legal simpatica caloteira calote devedora devendo deve fiado atrasada faltou furona bloqueada",
    "sem nao nome desconhecida desconhecido anonima anonimo fulana fulano ninguem alguem teste spam engano recado",
    "urgente ligar confirmar hoje amanha ontem dia eu meu minha amor outra outro aquela aquele essa esse uma um",
    "unknown null undefined",
    ...PLACES,
    ...SURNAMES,
);

/** First names that are also relations: "Nora Ney", but "Nora da Cida". */
export const NAME_OR_RELATION = words("nora neto mana mano");

/** Said along with the name that follows. */
export const TITLES = words(
    "dona dna d seu sr sra srta senhor senhora senhorita dr dra doutor doutora prof profa professor professora",
    "tia tio titia vo vovo irma irmao pastor pastora pr pra padre bispa missionaria madrinha padrinho dinda dindo",
);

/** For each first name, the second names that are said along with it. */
export const DOUBLE_NAMES = new Map(
    [
        [
            "ana anna",
            "paula clara julia luiza luisa carolina beatriz maria laura lucia claudia cristina flavia livia rita vitoria cecilia alice helena leticia rosa carla",
        ],
        [
            "maria",
            "clara eduarda luiza luisa fernanda julia helena alice cecilia jose lucia rita laura vitoria antonia isabel paula cristina teresa tereza aparecida eugenia flor ines valentina carolina beatriz",
        ],
        [
            "joao",
            "pedro paulo vitor victor gabriel carlos lucas miguel batista guilherme marcos henrique felipe",
        ],
        ["jose", "carlos luiz luis roberto antonio maria eduardo henrique augusto"],
        ["luiz luis", "carlos felipe fernando henrique gustavo otavio eduardo antonio miguel paulo"],
        ["pedro", "henrique paulo lucas"],
        ["paulo", "henrique cesar roberto sergio"],
        ["carlos", "eduardo alberto henrique"],
        ["marco marcos", "antonio aurelio vinicius paulo"],
        ["julio", "cesar"],
        ["vitor victor", "hugo"],
        ["vera", "lucia"],
        ["rosa", "maria"],
    ].flatMap(([firsts, seconds]) => firsts.split(" ").map((first) => [first, words(seconds)])),
);
/** "Maria de Lourdes" and the like. */
export const DEVOTIONS = words("lourdes fatima carmo socorro gracas graca dores");

export const SURNAMES_OR_NAMES = words("rosa conceicao penha gloria luz paz guia rosario");

/** Common names, which hold even where the shape of a contact speaks against one: "Ana do Pedro", "Cliente Aparecida". */
export const SURE_NAMES = words(
    ...[...DOUBLE_NAMES].flatMap(([first, seconds]) => [first, ...seconds]),
    ...DEVOTIONS,
    ...SURNAMES_OR_NAMES,
    "adriana alessandra alexandra aline amanda andrea andreia andressa angela angelica barbara bia bianca brenda",
    "bruna cacilda camila candida carina carol cassia catarina catia celia cida cintia clarice cleide consuelo",
    "cris cristiane daiane dani daniela daniele debora denise duda edna elaine eliana eliane elis elisa elizabete",
    "emily erica erika ester eva fabi fabiana fabiola fe francisca gabi gabriela giovana giovanna gisele graziela",
    "heloisa iara ingrid irene isabela isadora ivone jaqueline jessica joana josefa josiane joyce ju juliana",
    "jussara karen karina katia kelly lais lara larissa leila lidia lilian lorena lu luana luciana luciene luzia",
    "manu manuela marcela marcia margarida mari mariana marina marisa marlene marta mayara michele milena miriam",
    "monica nadia natalia nathalia nayara neide neusa nicole pamela patricia paty poliana priscila rafa rafaela",
    "raimunda raquel rebeca regina renata roberta rosana rosangela rose roseli sabrina samara sandra sara sheila",
    "silvana silvia simone sofia solange sonia sueli suzana talita tamires tania tatiana tatiane thais val valeria",
    "vanessa veronica viviane yasmin adriano alex alexandre anderson andre arthur bernardo breno bruno caio",
    "claudio cristiano daniel danilo davi diego diogo douglas edson enzo fabiano fabio fabricio flavio francisco",
    "geraldo gilberto igor jorge leandro leonardo luciano marcelo marcio mario mateus matheus mauricio mauro",
    "murilo osvaldo pablo rafael raimundo reinaldo renato ricardo rodrigo rogerio ronaldo samuel sebastiao thiago",
    "tiago vicente wagner wesley william",
);
